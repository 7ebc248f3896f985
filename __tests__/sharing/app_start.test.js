import {screen} from '@testing-library/react-native';
import {createNetwork} from '../../test/sharing/network';
import {renderPhone} from '../../test/sharing/screens';
import {restartStore} from '../../test/store';

jest.mock('react-native-qrcode-svg', () => {
  throw new Error('react-native-qrcode-svg must not load at app start');
});

test('the app starts without loading the QR code library', async () => {
  await renderPhone(await createNetwork());

  expect(screen.getByTestId('tile-map')).toBeOnTheScreen();
});

test('a phone with a shared garden starts without a request', async () => {
  const network = await createNetwork();
  const {creator} = await network.createGarden();
  network.requests.length = 0;

  await restartStore(creator.store);

  expect(network.requests).toEqual([]);
});
