import {useCallback, useEffect, useState} from 'react';
import {LoadingState} from '../components/controls/loading_state';
import {t} from '../i18n';
import {UnsupportedFormatError} from '../storage/format_version';
import {StoreContext} from '../stores/context';
import {ErrorScreen} from './errors/ErrorScreen';

/** Renders `children` once `loadStore()` has resolved. */
export function StoreProvider({loadStore, children}) {
  const [result, setResult] = useState({});

  const startLoading = useCallback(() => {
    setResult({});
    loadStore().then(
      store => setResult({store}),
      error => setResult({error}),
    );
  }, [loadStore]);

  useEffect(startLoading, [startLoading]);

  if (result.error) {
    return (
      <ErrorScreen
        title={t('common.loadError.title')}
        message={
          result.error instanceof UnsupportedFormatError
            ? t('common.loadError.newerFormat')
            : t('common.loadError.message')
        }
        onRetry={startLoading}
      />
    );
  }
  if (!result.store) {
    return <LoadingState />;
  }
  return <StoreContext value={result.store}>{children}</StoreContext>;
}
