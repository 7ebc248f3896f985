import Undo2 from 'lucide-react-native/icons/undo-2';
import {reaction} from 'mobx';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';
import {FIXED_FONT_SCALE_LIMIT, SPACING} from '../../theme';
import {AppText} from '../controls/app_text';
import {Button} from '../controls/button';
import {IconButton} from '../controls/icon_button';
import {describeStatus, describeTile} from './placement_text';

function announceChange(session) {
  const {error, selectedItemId, selectedTile} = session;
  if (selectedTile && !error) {
    AccessibilityInfo.announceForAccessibility(
      t('decor.placement.results.selected', {
        tile: describeTile(session, selectedTile),
      }),
    );
  } else if (error || selectedItemId) {
    AccessibilityInfo.announceForAccessibility(describeStatus(session));
  }
}

/** The hint or error above the tray, with Undo and Done. */
export const PlacementStatus = observer(function PlacementStatus({session}) {
  const {decorStore} = useStore();

  useEffect(
    () =>
      reaction(
        () => [session.error, session.selectedItemId, session.selectedTile],
        () => announceChange(session),
      ),
    [session],
  );

  function undoChange() {
    session.undoChange();
    AccessibilityInfo.announceForAccessibility(
      t('decor.placement.results.undone'),
    );
  }

  return (
    <View style={styles.bar}>
      <AppText
        variant="caption"
        color={session.error ? 'danger' : 'text'}
        maxFontSizeMultiplier={FIXED_FONT_SCALE_LIMIT}
        style={styles.message}>
        {describeStatus(session)}
      </AppText>
      <IconButton
        icon={Undo2}
        label={t('common.undo')}
        disabled={session.undoStack.length === 0}
        onPress={undoChange}
      />
      <Button
        label={t('common.done')}
        isCompact
        onPress={() => decorStore.stopPlacing()}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  message: {flex: 1},
});
