import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const ACCOUNT_NAME = 'memoniwa';

// The library holds one password per service.
function getService(name) {
  return `app.memoniwa.${name}`;
}

export const keychain = {
  /** Resolves to the string stored under `name`, or null. */
  async getSecret(name) {
    const credentials = await getGenericPassword({service: getService(name)});
    return credentials ? credentials.password : null;
  },

  async setSecret(name, secret) {
    const result = await setGenericPassword(ACCOUNT_NAME, secret, {
      service: getService(name),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword returned false for name ${name}`);
    }
  },

  async deleteSecret(name) {
    await resetGenericPassword({service: getService(name)});
  },
};
