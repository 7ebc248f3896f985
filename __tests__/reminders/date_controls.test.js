import {fireEvent, render, screen} from '@testing-library/react-native';
import {MonthGrid} from '../../src/components/calendar/month_grid';
import {DateField} from '../../src/components/controls/date_field';
import {StoreContext} from '../../src/stores/context';
import {DateTimePicker} from '../../test/reminders/date_time_picker';
import {createTestStore} from '../../test/store';

const LIMITS = {minimumDay: '2001-04-02', maximumDay: '2001-04-20'};

async function pickInDateField(day) {
  const {store} = await createTestStore({services: {views: {DateTimePicker}}});
  const onChange = jest.fn();
  render(
    <StoreContext value={store}>
      <DateField
        label="Day"
        value="2001-04-03"
        {...LIMITS}
        onChange={onChange}
      />
    </StoreContext>,
  );
  fireEvent.changeText(screen.getByLabelText('Day'), day);
  return onChange;
}

test.each(Object.values(LIMITS))(
  'DateField accepts its limit %s',
  async day => {
    expect(await pickInDateField(day)).toHaveBeenCalledWith(day);
  },
);

test.each([
  ['2001-04-01', 'Choose Mon, Apr 2, 2001 or later.'],
  ['2001-04-21', 'Choose Fri, Apr 20, 2001 or earlier.'],
])('DateField refuses %s with a message', async (day, expectedMessage) => {
  expect(await pickInDateField(day)).not.toHaveBeenCalled();
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('MonthGrid disables the days outside its limits', () => {
  render(<MonthGrid month="2001-04" {...LIMITS} onPressDay={jest.fn()} />);

  expect(screen.getAllByRole('button', {disabled: false})).toHaveLength(19);
});

test('MonthGrid lets its caller label and check a day', () => {
  const getDayProps = day => ({
    role: 'checkbox',
    isSelected: day === '2001-04-03',
    description: 'free',
  });
  render(
    <MonthGrid
      month="2001-04"
      getDayProps={getDayProps}
      onPressDay={jest.fn()}
    />,
  );

  expect(screen.getByRole('checkbox', {checked: true})).toHaveAccessibleName(
    'Tuesday, April 3, 2001, free',
  );
});
