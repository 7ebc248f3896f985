import {useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {Banner} from '../../components/controls/banner';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';

/** Reports failed writes and unreadable records on the screen in front. */
export const StorageBanner = observer(function StorageBanner() {
  const store = useStore();
  const {settingsStore, unreadableKeys} = store;
  const count = unreadableKeys.length;

  if (!useIsFocused()) {
    return null;
  }
  if (store.hasWriteError) {
    return (
      <Banner
        isError
        message={t('common.writeError')}
        actionLabel={t('common.retry')}
        onAction={() => store.flushWrites()}
      />
    );
  }
  if (count > 0 && count !== settingsStore.getValue('seenUnreadableCount')) {
    return (
      <Banner
        message={t('common.unreadable', {count})}
        actionLabel={t('common.ok')}
        onAction={() => settingsStore.setValue('seenUnreadableCount', count)}
      />
    );
  }
  return null;
});
