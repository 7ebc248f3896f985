import {View} from 'react-native';
import {t} from '../../i18n';
import {createStylesHook, FIXED_FONT_SCALE_LIMIT, SPACING} from '../../theme';
import {AppText} from '../controls/app_text';
import {Touchable} from '../controls/touchable';

/** Switches between the views of one shared garden. */
export function ViewTabs({viewNames, selectedName, onSelect}) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {viewNames.map(name => {
        const isSelected = name === selectedName;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            style={[styles.tab, isSelected && styles.selected]}
            onPress={() => onSelect(name)}>
            <AppText
              variant="label"
              color={isSelected ? 'accentText' : 'textMuted'}
              maxFontSizeMultiplier={FIXED_FONT_SCALE_LIMIT}
              style={styles.label}>
              {t(`sharing.views.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  tabs: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
    backgroundColor: colors.background,
  },
  tab: {
    flex: 1,
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selected: {borderBottomColor: colors.accent},
  label: {textAlign: 'center'},
}));
