import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {t} from '../../i18n';
import {useServices} from '../../stores/context';

/**
 * Asks before the screen closes while `hasUnsavedText`. Returns a function that
 * closes it without asking.
 */
export function useDiscardGuard(hasUnsavedText) {
  const {dialogs} = useServices();
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedText, async ({data}) => {
    const canClose =
      isSavedRef.current ||
      (await dialogs.askConfirmation({
        title: t('common.discard.title'),
        confirmLabel: t('common.discard.action'),
        isDestructive: true,
      }));
    if (canClose) {
      navigation.dispatch(data.action);
    }
  });

  return function closeScreen() {
    isSavedRef.current = true;
    navigation.goBack();
  };
}
