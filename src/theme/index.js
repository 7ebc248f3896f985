import {StyleSheet, useColorScheme} from 'react-native';
import {DARK_COLORS, LIGHT_COLORS} from './colors';

export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.45;
export const FLOATING_SHADOW = '0 2px 8px rgba(43, 32, 24, 0.2)';

// Text that stays on screen grows less, to leave room for what scrolls.
export const FIXED_FONT_SCALE_LIMIT = 1.3;

export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32};
export const RADIUS = {sm: 10, md: 16, lg: 24, pill: 999};

export const TYPOGRAPHY = {
  title: {fontSize: 26, fontWeight: '700'},
  heading: {fontSize: 20, fontWeight: '700'},
  body: {fontSize: 17, fontWeight: '400'},
  bodyStrong: {fontSize: 17, fontWeight: '600'},
  label: {fontSize: 15, fontWeight: '600'},
  caption: {fontSize: 13, fontWeight: '400'},
  tag: {fontSize: 11, fontWeight: '600'},
};

const LIGHT_THEME = {isDark: false, colors: LIGHT_COLORS};
const DARK_THEME = {isDark: true, colors: DARK_COLORS};

/** Returns `{isDark, colors}` for the system's colour scheme. */
export function useTheme() {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Returns a hook that gives `buildStyles(colors)` for the current scheme. */
export function createStylesHook(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
