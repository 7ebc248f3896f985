import {observer} from 'mobx-react';
import {LinkStatus} from '../../components/sharing/link_status';
import {useLoadedValue} from '../../components/sharing/use_request';
import {useStore} from '../../stores/context';
import {useGardenRedirect} from './use_garden_redirect';

export const JoinGardenScreen = observer(function JoinGardenScreen({route}) {
  const {gardenId} = route.params;
  const {sharingStore} = useStore();
  const {error, retryLoading} = useLoadedValue(
    sharingStore.joinGarden,
    sharingStore.receivedLinks.get(gardenId),
  );
  useGardenRedirect(sharingStore.getGarden(gardenId)?.id);
  return <LinkStatus kind="garden" error={error} onRetry={retryLoading} />;
});
