import {act, fireEvent, screen} from '@testing-library/react-native';
import {pressButton, renderApp} from '../../test/render_app';

test('a double tap on Back closes one screen', async () => {
  const {user} = await renderApp();
  await pressButton(user, 'All notes');
  await pressButton(user, 'Field guide');
  const backButton = screen.getByRole('button', {name: 'Back'});

  act(() => {
    fireEvent.press(backButton);
    fireEvent.press(backButton);
  });

  expect(screen.getByRole('button', {name: 'Field guide'})).toBeOnTheScreen();
});
