import {Alert} from 'react-native';
import {t} from '../i18n';

export const dialogs = {
  /** Resolves to true if the user presses `confirmLabel`. */
  askConfirmation({title, message, confirmLabel, isDestructive = false}) {
    return new Promise(resolve => {
      const buttons = [
        {
          text: t('common.cancel'),
          style: 'cancel',
          onPress: () => resolve(false),
        },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ];
      Alert.alert(title, message, buttons, {
        cancelable: true,
        onDismiss: () => resolve(false),
      });
    });
  },

  showMessage({title, message}) {
    Alert.alert(title, message, [{text: t('common.ok')}]);
  },
};
