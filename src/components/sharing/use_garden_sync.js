import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from '../../stores/context';

export const POLL_INTERVAL_MS = 10_000;
export const SLOW_POLL_INTERVAL_MS = 60_000;

// A creator's poll downloads every response, and that of a list is 16 KiB.
const LARGE_LIST_RESPONSE_COUNT = 10;
// An invitee's poll downloads the garden's ciphertext, layout included.
const LARGE_CIPHERTEXT_LENGTH = 200_000;

function hasLargeDownload(garden, sharingStore) {
  if (garden.role === 'invitee') {
    return garden.ciphertextLength > LARGE_CIPHERTEXT_LENGTH;
  }
  return (
    garden.survey.type === 'list' &&
    sharingStore.getResponses(garden.id).length > LARGE_LIST_RESPONSE_COUNT
  );
}

function isPollDue(garden, sharingStore, elapsedMs) {
  if (sharingStore.syncErrors.has(garden.id)) {
    return true;
  }
  if (garden.role === 'invitee' && sharingStore.canAnswer(garden)) {
    return false;
  }
  return (
    !hasLargeDownload(garden, sharingStore) ||
    elapsedMs % SLOW_POLL_INTERVAL_MS === 0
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
    let elapsedMs = 0;
    const timer = setInterval(() => {
      elapsedMs += POLL_INTERVAL_MS;
      const garden = sharingStore.getGarden(gardenId);
      if (garden && isPollDue(garden, sharingStore, elapsedMs)) {
        sharingStore.refreshGarden(gardenId);
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [gardenId, isVisible, sharingStore]);
}
