import {ActivityIndicator, View} from 'react-native';
import {t} from '../../i18n';
import {createStylesHook, useTheme} from '../../theme';

export function LoadingState() {
  const styles = useStyles();
  const {colors} = useTheme();
  // The native ActivityIndicator ignores `aria-label`.
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.screen}>
      <ActivityIndicator aria-hidden color={colors.accent} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
