import {screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {pressButton, renderApp} from '../../test/render_app';

test.each([
  [1, '33.33%'],
  [2, '50%'],
])('at font scale %p a species is %s wide', async (fontScale, width) => {
  Dimensions.set({window: {...Dimensions.get('window'), fontScale}});
  const {user} = await renderApp();

  await pressButton(user, 'All notes');
  await pressButton(user, 'Field guide');

  expect(screen.getByTestId('cat')).toHaveStyle({width});
});
