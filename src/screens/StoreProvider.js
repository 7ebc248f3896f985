import {useCallback, useEffect, useState} from 'react';
import {ActivityIndicator} from 'react-native';
import {t} from '../i18n';
import {UnsupportedFormatError} from '../storage/format_version';
import {StoreContext} from '../stores/context';
import {createStylesHook, useTheme} from '../theme';
import {ErrorScreen} from './errors/ErrorScreen';

/** Renders `children` once `loadStore()` has resolved. */
export function StoreProvider({loadStore, children}) {
  const styles = useStyles();
  const {colors} = useTheme();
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
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.accent}
        style={styles.loading}
      />
    );
  }
  return <StoreContext value={result.store}>{children}</StoreContext>;
}

const useStyles = createStylesHook(colors => ({
  loading: {flex: 1, backgroundColor: colors.background},
}));
