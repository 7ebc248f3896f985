import X from 'lucide-react-native/icons/x';
import {useRef} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {t} from '../../i18n';
import {
  createStylesHook,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  useTheme,
} from '../../theme';
import {IconButton} from '../controls/icon_button';
import {AppTextInput} from '../controls/text_field';
import {WhistleIcon} from '../sprites/whistle_icon';
import {BackButton} from './back_button';

export function SearchHeader({hasQuery, onChangeQuery}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const inputRef = useRef(null);

  function clearQuery() {
    inputRef.current.clear();
    inputRef.current.focus();
    onChangeQuery('');
  }

  return (
    <View style={[styles.header, {paddingTop: insets.top + SPACING.sm}]}>
      <BackButton />
      <View style={styles.field}>
        <WhistleIcon size={22} color={colors.accentText} />
        <AppTextInput
          ref={inputRef}
          role="searchbox"
          label={t('garden.search.title')}
          placeholder={t('garden.search.placeholder')}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.input}
          onChangeText={onChangeQuery}
        />
        {hasQuery && (
          <IconButton
            icon={X}
            size={18}
            color="textMuted"
            label={t('garden.search.clear')}
            onPress={clearQuery}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.md,
    paddingBottom: SPACING.sm,
    backgroundColor: colors.background,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.field,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
  },
}));
