import DoorClosed from 'lucide-react-native/icons/door-closed';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {observer} from 'mobx-react';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';
import {Banner} from '../controls/banner';
import {describeError, getErrorTitle} from './error_text';
import {useGardenActions} from './use_garden_actions';

/** Says that `garden` is closed, unreachable or full, with the way forward. */
export const StatusBanner = observer(function StatusBanner({garden}) {
  const {sharingStore} = useStore();
  const {enlargeActions, keepActions, deleteAction} = useGardenActions(garden);
  const [enlargeAction] = enlargeActions;
  const [keepAction] = keepActions;
  const error = sharingStore.syncErrors.get(garden.id);

  if (sharingStore.isClosed(garden)) {
    return (
      <Banner
        icon={DoorClosed}
        message={getErrorTitle('gone')}
        actionLabel={t(
          keepAction
            ? 'sharing.results.keepShort'
            : 'sharing.confirm.remove.action',
        )}
        onAction={(keepAction ?? deleteAction).onPress}
      />
    );
  }
  if (error) {
    const isOffline = error.code === 'offline';
    return (
      <Banner
        icon={isOffline ? WifiOff : null}
        isError={!isOffline}
        message={isOffline ? getErrorTitle('offline') : describeError(error)}
        actionLabel={t('common.retry')}
        onAction={() => sharingStore.refreshGarden(garden.id)}
      />
    );
  }
  const isFull =
    garden.role === 'creator'
      ? garden.isFull
      : !sharingStore.hasRoomToAnswer(garden);
  return isFull ? (
    <Banner
      icon={Users}
      message={getErrorTitle('garden_full')}
      actionLabel={enlargeAction?.title}
      onAction={enlargeAction?.onPress}
    />
  ) : null;
});
