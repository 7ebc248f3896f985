import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SheetManager} from 'react-native-actions-sheet';
import {getRecordKey} from '../../../domain/item_text';
import {t} from '../../../i18n';
import {useServices, useStore} from '../../../stores/context';
import {SPACING} from '../../../theme';
import {AppText} from '../../controls/app_text';
import {Button} from '../../controls/button';
import {Chip} from '../../controls/chip';
import {FieldError} from '../../controls/text_field';
import {StapleOffers} from '../../editor/staple_offers';
import {Sheet} from '../sheet';

/** Keeps the opening order, so that a tap moves no chip under the thumb. */
function useStapleOrder(staples) {
  const [indexesById] = useState(
    () => new Map(staples.map(({id}, index) => [id, index])),
  );
  const getIndex = ({id}) => indexesById.get(id) ?? indexesById.size;
  return [...staples].sort(
    (first, second) => getIndex(first) - getIndex(second),
  );
}

/** `payload` is `{listEditor, onEdit}`. */
export const StaplesSheet = observer(function StaplesSheet({sheetId, payload}) {
  const {listEditor, onEdit} = payload;
  const {stapleStore} = useStore();
  const {haptics} = useServices();
  const [isListFull, setIsListFull] = useState(false);
  const staples = useStapleOrder(stapleStore.sortedStaples);
  const listedKeys = new Set(
    listEditor.rows.filter(item => !item.checked).map(getRecordKey),
  );

  function addStaple({text}) {
    const isSaved = listEditor.addItem({text});
    setIsListFull(!isSaved);
    if (isSaved) {
      stapleStore.recordUse(text);
      haptics.playTick();
    }
  }

  function editStaples() {
    SheetManager.hide(sheetId);
    onEdit();
  }

  function renderStaple(staple) {
    const {id, text} = staple;
    const isListed = listedKeys.has(getRecordKey(staple));
    return (
      <Chip
        key={id}
        label={text}
        icon={isListed ? Check : Plus}
        isSelected={isListed}
        aria-label={isListed ? t('editor.staples.listed', {text}) : text}
        onPress={isListed ? undefined : () => addStaple(staple)}
      />
    );
  }

  const hasStaples = staples.length > 0;
  return (
    <Sheet title={t('editor.staples.title')}>
      <FieldError message={isListFull && t('editor.staples.listFull')} />
      {hasStaples ? (
        <View style={styles.chips}>{staples.map(renderStaple)}</View>
      ) : (
        <AppText color="textMuted" style={styles.hint}>
          {t('editor.staples.emptyHint')}
        </AppText>
      )}
      <StapleOffers />
      <Button
        label={t(hasStaples ? 'editor.staples.edit' : 'editor.staples.create')}
        variant={hasStaples ? 'plain' : 'primary'}
        onPress={editStaples}
      />
    </Sheet>
  );
});

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  hint: {paddingHorizontal: SPACING.xs},
});
