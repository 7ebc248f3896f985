import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from '../../stores/context';

export const POLL_INTERVAL_MS = 10_000;

// A poll downloads every response, and that of a list is 16 KiB.
const LARGE_LIST_RESPONSE_COUNT = 10;
const LARGE_LIST_POLL_INTERVAL_MS = 60_000;

function isPollDue(garden, sharingStore) {
  if (sharingStore.syncErrors.has(garden.id)) {
    return true;
  }
  // An invitee's refresh downloads the whole layout again.
  if (garden.role === 'invitee') {
    return !sharingStore.canAnswer(garden);
  }
  const isLargeList =
    garden.survey.type === 'list' &&
    sharingStore.getResponses(garden.id).length > LARGE_LIST_RESPONSE_COUNT;
  return (
    !isLargeList || Date.now() - garden.lastSync >= LARGE_LIST_POLL_INTERVAL_MS
  );
}

/** Returns whether the user can see this screen. Call it in an observer. */
export function useIsVisible() {
  const {isForeground} = useStore();
  return useIsFocused() && isForeground;
}

/** Refreshes a garden when its screen appears, and polls while it is visible. */
export function useGardenSync(gardenId) {
  const {sharingStore} = useStore();
  const isVisible = useIsVisible();

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    sharingStore.refreshGarden(gardenId);
    const timer = setInterval(() => {
      const garden = sharingStore.getGarden(gardenId);
      if (garden && isPollDue(garden, sharingStore)) {
        sharingStore.refreshGarden(gardenId);
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [gardenId, isVisible, sharingStore]);
}
