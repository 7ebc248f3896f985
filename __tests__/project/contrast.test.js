import {DARK_COLORS, LIGHT_COLORS} from '../../src/theme/colors';

const SURFACES = [
  'background',
  'groupedBackground',
  'card',
  'paper',
  'field',
  'accentSoft',
  'successSoft',
  'dangerSoft',
];

const COLOR_PAIRS = [
  ...['text', 'textMuted', 'accentText', 'danger'].flatMap(foreground =>
    SURFACES.map(background => [foreground, background]),
  ),
  ['onAccent', 'accent'],
  ['onSuccess', 'success'],
  ['onToast', 'toast'],
  ['toastAction', 'toast'],
];

// Relative luminance and contrast ratio as WCAG 2 defines them.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(hexByte => parseInt(hexByte, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('text in the %s scheme has a contrast of at least 4.5', (_, colors) => {
  const failingPairs = COLOR_PAIRS.filter(
    names => getContrastRatio(names.map(name => colors[name])) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
