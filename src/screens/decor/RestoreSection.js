import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/controls/app_text';
import {Button} from '../../components/controls/button';
import {t} from '../../i18n';
import {useServices, useStore} from '../../stores/context';
import {SPACING} from '../../theme';

export const RestoreSection = observer(function RestoreSection() {
  const {shopStore, toastStore} = useStore();
  const {dialogs} = useServices();

  function showResult(count) {
    if (count !== null) {
      toastStore.showToast({
        message: t(
          count > 0 ? 'decor.shop.restored' : 'decor.shop.nothingToRestore',
          {count},
        ),
      });
    }
  }

  function showFailure() {
    dialogs.showMessage({
      title: t('decor.shop.restoreFailedTitle'),
      message: t('decor.shop.restoreFailedMessage'),
    });
  }

  return (
    <View style={styles.section}>
      <Button
        label={t('decor.shop.restore')}
        variant="secondary"
        isBusy={shopStore.isRestoring}
        disabled={shopStore.isBusy}
        onPress={() =>
          shopStore.restorePurchases().then(showResult, showFailure)
        }
      />
      <AppText variant="caption" color="textMuted" style={styles.hint}>
        {t('decor.shop.restoreHint')}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  section: {gap: SPACING.sm},
  hint: {textAlign: 'center'},
});
