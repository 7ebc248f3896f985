/** @jest-environment ./test/reminders/TimeZoneEnvironment.js */
import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {DateTimePicker} from '../../src/platform/date_time_picker';
import {describeInTimeZones} from '../../test/reminders/clock';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: {open: jest.fn()},
}));

/** Returns what the library receives: props on iOS, options on Android. */
function getNativeProps(props) {
  render(<DateTimePicker label="When" {...props} />);
  if (Platform.OS === 'ios') {
    return screen.getByLabelText('When').props;
  }
  fireEvent.press(screen.getByRole('button', {name: 'When'}));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

describe.each(['ios', 'android'])('on %s', platformName => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platformName);
  });

  describeInTimeZones(() => {
    test('the limits cover their whole local days', () => {
      const props = {
        value: '2027-06-10',
        minimumDay: '2027-06-01',
        maximumDay: '2027-06-30',
      };

      expect(getNativeProps({mode: 'date', ...props})).toMatchObject({
        mode: 'date',
        value: new Date('2027-06-10T12:00'),
        minimumDate: new Date('2027-06-01T00:00'),
        maximumDate: new Date('2027-06-30T23:59'),
      });
    });

    test.each([
      ['date', '2027-06-10', '2027-06-11'],
      ['time', '09:00', '23:45'],
    ])(
      'mode %s from %s reports the local value %s',
      (mode, value, expected) => {
        const onChange = jest.fn();

        getNativeProps({mode, value, onChange}).onValueChange(
          {},
          new Date('2027-06-11T23:45'),
        );

        expect(onChange).toHaveBeenCalledWith(expected);
      },
    );
  });
});
