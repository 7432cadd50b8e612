const {testEnvironment} = require('@react-native/jest-preset/jest-preset');
const ReactNativeEnvironment = require(testEnvironment);

// A test's own process.env is a copy, so it cannot change the zone by itself.
const setTimeZone = zone => {
  process.env.TZ = zone;
};

/** Starts every test in UTC, and lets it sail elsewhere with `setTimeZone`. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
    setTimeZone('UTC');
  }

  handleTestEvent({name}) {
    if (name === 'test_done') {
      setTimeZone('UTC');
    }
  }
};
