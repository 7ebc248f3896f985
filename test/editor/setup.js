import {TextInput} from 'react-native';

// React Native's Jest mock of TextInput lacks this method of the real one.
TextInput.prototype.setSelection = jest.fn();

// A virtualized list recomputes its window on a timer, outside act(). With no
// layout in Jest that never changes the rows, so the timer is put out of reach.
jest.mock('react-native-reorderable-list', () => {
  const library = jest.requireActual('react-native-reorderable-list');
  const ReorderableList = library.default;
  return {
    ...library,
    __esModule: true,
    default: props => (
      <ReorderableList {...props} updateCellsBatchingPeriod={3_600_000} />
    ),
  };
});
