import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from '../../stores/context';

export const POLL_INTERVAL_MS = 10_000;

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
    const timer = setInterval(
      () => sharingStore.pollGarden(gardenId),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [gardenId, isVisible, sharingStore]);
}
