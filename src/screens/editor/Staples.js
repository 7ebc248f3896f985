import TrashIcon from 'lucide-react-native/icons/trash-2';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Row} from '../../components/cells/row';
import {Section} from '../../components/cells/section';
import {EmptyState} from '../../components/controls/empty_state';
import {IconButton} from '../../components/controls/icon_button';
import {ScrollScreen} from '../../components/controls/scroll_screen';
import {StapleForm} from '../../components/editor/staple_form';
import {StapleOffers} from '../../components/editor/staple_offers';
import {
  buildUndoToast,
  formatItemMessage,
} from '../../components/editor/messages';
import {EggPicture} from '../../components/garden/egg_picture';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';
import {SPACING} from '../../theme';

function StapleRow({staple}) {
  const {stapleStore, toastStore} = useStore();
  const [isRenaming, setIsRenaming] = useState(false);
  const {text, useCount} = staple;

  function removeStaple() {
    stapleStore.removeStaple(staple);
    toastStore.showToast(
      buildUndoToast(formatItemMessage('editor.list.deleted', text), () =>
        stapleStore.admitStaple(staple),
      ),
    );
  }

  if (isRenaming) {
    return (
      <StapleForm
        staple={staple}
        style={styles.renameForm}
        onSaved={() => setIsRenaming(false)}
      />
    );
  }
  return (
    <Row
      title={text}
      subtitle={useCount > 0 && t('editor.staples.useCount', {count: useCount})}
      aria-label={t('editor.list.editItem', {text})}
      onPress={() => setIsRenaming(true)}
      trailing={
        <IconButton
          icon={TrashIcon}
          size={20}
          color="textMuted"
          label={t('editor.staples.delete', {text})}
          onPress={removeStaple}
        />
      }
    />
  );
}

export const StaplesScreen = observer(function StaplesScreen() {
  const {sortedStaples} = useStore().stapleStore;
  return (
    <ScrollScreen>
      <StapleForm />
      <StapleOffers />
      {sortedStaples.length > 0 ? (
        <Section footer={t('editor.staples.orderHint')}>
          {sortedStaples.map(staple => (
            <StapleRow key={staple.id} staple={staple} />
          ))}
        </Section>
      ) : (
        <EmptyState
          picture={<EggPicture kind="list" />}
          title={t('editor.staples.emptyTitle')}
          message={t('editor.staples.emptyHint')}
        />
      )}
    </ScrollScreen>
  );
});

const styles = StyleSheet.create({renameForm: {padding: SPACING.sm}});
