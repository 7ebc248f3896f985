import Copy from 'lucide-react-native/icons/copy';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import {Keyboard} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {t} from '../../i18n';
import {IconButton} from '../controls/icon_button';

export function CopyButton({onCopy, onSelectRange}) {
  return (
    <IconButton
      icon={Copy}
      label={t('editor.copy.label')}
      accessibilityActions={[
        {name: 'selectRange', label: t('editor.copy.selectRange')},
      ]}
      onAccessibilityAction={onSelectRange}
      onPress={onCopy}
      onLongPress={onSelectRange}
    />
  );
}

/** An iPhone's keyboard has no key that closes it. */
export function HideKeyboardButton() {
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  return isKeyboardVisible ? (
    <IconButton
      icon={KeyboardOff}
      label={t('editor.hideKeyboard')}
      onPress={() => Keyboard.dismiss()}
    />
  ) : null;
}
