import {useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {Banner} from '../../components/controls/banner';
import {hashString} from '../../domain/hash';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';
import {FIXED_FONT_SCALE_LIMIT} from '../../theme';

const DISMISSED_SETTING = 'dismissedUnreadableKeysHash';

/** Reports failed writes and unreadable records on the screen in front. */
export const StorageBanner = observer(function StorageBanner() {
  const store = useStore();
  const {settingsStore, unreadableKeys} = store;
  const count = unreadableKeys.length;
  const keysHash = hashString(unreadableKeys.join());

  if (!useIsFocused()) {
    return null;
  }
  if (store.hasWriteError) {
    return (
      <Banner
        maxFontSizeMultiplier={FIXED_FONT_SCALE_LIMIT}
        isError
        message={t('common.writeError')}
        actionLabel={t('common.retry')}
        onAction={() => store.flushWrites()}
      />
    );
  }
  if (count > 0 && keysHash !== settingsStore.getValue(DISMISSED_SETTING)) {
    return (
      <Banner
        maxFontSizeMultiplier={FIXED_FONT_SCALE_LIMIT}
        message={t('common.unreadable', {count})}
        actionLabel={t('common.ok')}
        onAction={() => settingsStore.setValue(DISMISSED_SETTING, keysHash)}
      />
    );
  }
  return null;
});
