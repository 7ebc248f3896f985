import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

/** Replaces this screen with a shared garden once `gardenId` is set. */
export function useGardenRedirect(gardenId) {
  const navigation = useNavigation();
  // `replace` acts on the top screen, so it waits until this one is on top.
  useFocusEffect(
    useCallback(() => {
      if (gardenId) {
        navigation.replace('SharedGarden', {gardenId});
      }
    }, [gardenId, navigation]),
  );
}
