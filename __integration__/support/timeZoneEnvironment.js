const { testEnvironment } = require('jest-expo/jest-preset');

const setTimeZone = (zone) => {
  if (zone === undefined) delete process.env.TZ;
  else process.env.TZ = zone;
};

/** Adds a global `setTimeZone`. A test can't set it itself, as its `process.env` is a copy. */
module.exports = class extends require(testEnvironment) {
  originalZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
  }

  async teardown() {
    setTimeZone(this.originalZone);
    await super.teardown();
  }
};
