import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from '../../stores/context';
import {createStylesHook, FLOATING_SHADOW, RADIUS, SPACING} from '../../theme';
import {AppText} from './app_text';
import {Touchable} from './touchable';

const BASE_DURATION_MS = 1500;
const DURATION_PER_CHARACTER_MS = 80;
const ACTION_DURATION_MS = 7000;

// Clears a screen's bottom bar and the controls above it.
const BOTTOM_OFFSET = 168;
// With the keyboard open, the editor hides the topmost of those controls.
const KEYBOARD_BOTTOM_OFFSET = 116;

function getDuration({message, onAction}) {
  return onAction
    ? ACTION_DURATION_MS
    : BASE_DURATION_MS + message.length * DURATION_PER_CHARACTER_MS;
}

export const ToastHost = observer(function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {toast, hideToast} = useStore().toastStore;

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, getDuration(toast));
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) {
    return null;
  }

  function runAction() {
    hideToast();
    toast.onAction();
  }

  return (
    <KeyboardStickyView
      offset={{opened: insets.bottom + BOTTOM_OFFSET - KEYBOARD_BOTTOM_OFFSET}}
      style={[styles.layer, {bottom: insets.bottom + BOTTOM_OFFSET}]}>
      <View style={styles.toast}>
        <View style={styles.message}>
          <AppText variant="label" color="onToast" role="alert">
            {toast.message}
          </AppText>
        </View>
        {toast.onAction && (
          <Touchable style={styles.action} onPress={runAction}>
            <AppText variant="label" color="toastAction">
              {toast.actionLabel}
            </AppText>
          </Touchable>
        )}
      </View>
    </KeyboardStickyView>
  );
});

const useStyles = createStylesHook(colors => ({
  layer: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.md,
    backgroundColor: colors.toast,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'box-none',
  },
  message: {flexShrink: 1, paddingVertical: SPACING.md, pointerEvents: 'none'},
  action: {justifyContent: 'center'},
}));
