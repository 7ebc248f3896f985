import {useNavigation} from '@react-navigation/native';
import {CROWN_IDS} from '../../domain/decor_items';
import {useStore} from '../../stores/context';

/**
 * Returns a function that opens the screen on which an item is put to use: the
 * list of creatures for a crown, and placement mode for anything else.
 */
export function useApplyItem() {
  const {decorStore, toastStore} = useStore();
  const {navigate} = useNavigation();
  return function applyItem(itemId) {
    // The toast of a purchase would cover the toolbar of placement mode.
    toastStore.hideToast();
    if (CROWN_IDS.includes(itemId)) {
      navigate('CrownWearer', {crownId: itemId});
    } else {
      decorStore.startPlacing(itemId);
      navigate('Tabs', {screen: 'Garden'}, {pop: true});
    }
  };
}
