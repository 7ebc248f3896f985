import {useCallback, useEffect, useState} from 'react';
import {ActivityIndicator, View} from 'react-native';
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
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        style={styles.loading}>
        <ActivityIndicator aria-hidden color={colors.accent} />
      </View>
    );
  }
  return <StoreContext value={result.store}>{children}</StoreContext>;
}

const useStyles = createStylesHook(colors => ({
  loading: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
