import {Linking, Share} from 'react-native';
import * as Keychain from 'react-native-keychain';
import {loadSodium} from '../../dev/sharing/sodium';
import {keychain} from '../../src/platform/keychain';
import {links} from '../../src/platform/links';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly'},
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'noBiometrics'},
  getGenericPassword: jest.fn(async () => false),
  resetGenericPassword: jest.fn(async () => true),
  setGenericPassword: jest.fn(async () => ({})),
}));

afterEach(() => jest.clearAllMocks());

test('a secret is stored for this device only, with no biometric prompt', async () => {
  await keychain.setSecret('garden.1', 'secret');

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith(
    'memoniwa',
    'secret',
    {
      service: 'app.memoniwa.garden.1',
      accessible: 'thisDeviceOnly',
      storage: 'noBiometrics',
    },
  );
});

test('a keychain write that returns false rejects', async () => {
  Keychain.setGenericPassword.mockResolvedValueOnce(false);

  await expect(keychain.setSecret('garden.1', 'secret')).rejects.toThrow(
    'garden.1',
  );
});

test('an absent secret is null', async () => {
  expect(await keychain.getSecret('garden.1')).toBeNull();
});

test('a link is shared as a message, which both platforms support', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});

  await links.shareUrl('https://memoniwa.test/g/1#key');

  expect(share).toHaveBeenCalledWith({
    message: 'https://memoniwa.test/g/1#key',
  });
});

// The adapter subscribes as it is imported.
const nativeListeners = Object.fromEntries(Linking.addEventListener.mock.calls);

function emitUrl(url) {
  nativeListeners.url({url});
}

test('an incoming URL reaches the listener with its fragment', () => {
  const listener = jest.fn();
  const unsubscribe = links.subscribe(listener);

  emitUrl('memoniwa://g/1#key');
  unsubscribe();

  expect(listener).toHaveBeenCalledWith('memoniwa://g/1#key');
});

test('a URL that arrives before the screens mount is delivered once', () => {
  const listener = jest.fn();
  emitUrl('memoniwa://g/1#key');

  links.subscribe(listener)();
  links.subscribe(listener)();

  expect(listener.mock.calls).toEqual([['memoniwa://g/1#key']]);
});

test("the tests' libsodium offers nothing that the native binding lacks", async () => {
  // The binding warns on import when its native module is absent.
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const {sodium} = require('../../src/platform/sodium');

  const missingNames = Object.keys(await loadSodium()).filter(
    name => sodium[name] === undefined,
  );

  expect(missingNames).toEqual([]);
});
