import {action, observable} from 'mobx';
import {observer} from 'mobx-react';
import {Modal, View} from 'react-native';
import {AppText} from '../src/components/controls/app_text';
import {Button} from '../src/components/controls/button';
import {t} from '../src/i18n';
import {createStylesHook, RADIUS, SPACING} from '../src/theme';

/** Stands in for Alert, which shows nothing in a browser. */
export function createDialogs() {
  const request = observable.box(null, {deep: false});
  const setRequest = action(value => request.set(value));

  function askConfirmation(options) {
    return new Promise(resolve => {
      function close(isConfirmed) {
        setRequest(null);
        resolve(isConfirmed);
      }
      setRequest({...options, close});
    });
  }

  function showMessage({title, message}) {
    askConfirmation({title, message});
  }

  return {request, askConfirmation, showMessage};
}

export const DialogOverlay = observer(function DialogOverlay({dialogs}) {
  const styles = useStyles();
  const request = dialogs.request.get();
  if (!request) {
    return null;
  }
  const {title, message, confirmLabel, isDestructive, close} = request;
  return (
    <Modal transparent aria-label={title} onRequestClose={() => close(false)}>
      <View style={styles.scrim}>
        <View testID="dialog" style={styles.dialog}>
          <AppText variant="heading">{title}</AppText>
          {message ? <AppText color="textMuted">{message}</AppText> : null}
          {confirmLabel && (
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => close(true)}
            />
          )}
          <Button
            label={t(confirmLabel ? 'common.cancel' : 'common.ok')}
            variant="plain"
            onPress={() => close(false)}
          />
        </View>
      </View>
    </Modal>
  );
});

const useStyles = createStylesHook(colors => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: 290,
    gap: SPACING.md,
    padding: SPACING.xl,
    paddingBottom: SPACING.sm,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.card,
  },
}));
