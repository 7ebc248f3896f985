import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {View} from 'react-native';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';
import {createStylesHook, RADIUS, SPACING} from '../../theme';
import {useAnnouncement} from '../../utils/use_announcement';
import {Row} from '../cells/row';
import {IconButton} from '../controls/icon_button';
import {getErrorTitle} from './error_text';
import {describeCountdown} from './garden_text';
import {showFamilyListSheet} from './use_family_list_actions';
import {useGardenSync} from './use_garden_sync';
import {useRequest} from './use_request';

/** Returns why requests cannot arrive, or null. */
function describeProblem(noteId, garden, sharingStore) {
  const count = sharingStore.listPendingRequests(noteId).length;
  if (count > 0) {
    return t('sharing.family.waiting', {count});
  }
  if (sharingStore.isClosed(garden)) {
    return t('sharing.family.expired');
  }
  const error = sharingStore.syncErrors.get(garden.id);
  return error ? getErrorTitle(error.code) : null;
}

const LinkedBar = observer(function LinkedBar({noteId, garden}) {
  const styles = useStyles();
  const {sharingStore} = useStore();
  const {isBusy, runRequest} = useRequest();
  useGardenSync(garden.id);

  // The items that arrive may be out of view.
  const importedCount =
    sharingStore.familyLists.get(noteId).importedItemIds.length;
  const [initialCount] = useState(importedCount);
  const count = importedCount - initialCount;
  const arrivalText = count > 0 ? t('sharing.family.arrived', {count}) : null;
  const problemText = describeProblem(noteId, garden, sharingStore);
  useAnnouncement(arrivalText);
  useAnnouncement(problemText);

  const isFinished =
    garden.isGone && sharingStore.listPendingRequests(noteId).length === 0;
  return (
    <View style={styles.bar}>
      <Row
        icon={Users}
        title={arrivalText ?? t('sharing.types.family')}
        subtitle={problemText ?? describeCountdown(garden, sharingStore)}
        onPress={() => showFamilyListSheet(noteId)}
        trailing={
          isFinished ? (
            <IconButton
              icon={X}
              size={20}
              label={t('sharing.family.dismiss')}
              onPress={() => sharingStore.unlinkFamilyList(garden.id)}
            />
          ) : (
            <IconButton
              icon={RefreshCw}
              size={20}
              label={t('sharing.family.refresh')}
              disabled={isBusy}
              onPress={() =>
                runRequest(() => sharingStore.refreshGarden(garden.id))
              }
            />
          )
        }
      />
    </View>
  );
});

/** Fetches the family's requests for a linked list, and shows the link's state. */
export const FamilyListBar = observer(function FamilyListBar({noteId}) {
  const garden = useStore().sharingStore.getFamilyGarden(noteId);
  return garden ? (
    <LinkedBar key={garden.id} noteId={noteId} garden={garden} />
  ) : null;
});

const useStyles = createStylesHook(colors => ({
  bar: {
    marginVertical: SPACING.xs,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
}));
