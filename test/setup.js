jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// FlashList draws no rows until it has measured itself and them.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureScreen = () => ({x: 0, y: 0, width: 390, height: 844});
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: measureScreen,
    measureFirstChildLayout: measureScreen,
    measureItemLayout: () => ({x: 0, y: 0, width: 390, height: 64}),
  };
});

// The garden's idle animation would otherwise run throughout every test.
beforeEach(() => {
  const {AccessibilityInfo} = require('react-native');
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
});
