const {testEnvironment} = require('@react-native/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

/**
 * Adds `setTimeZone(name)`. Node follows changes to the real `process.env.TZ`,
 * but a test file sees only a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.originalTimeZone = process.env.TZ;
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    if (this.originalTimeZone === undefined) {
      delete process.env.TZ;
    } else {
      process.env.TZ = this.originalTimeZone;
    }
    await super.teardown();
  }
};
