const { TestEnvironment } = require('jest-environment-node');

/**
 * Adds the global `setTimeZone`. A test cannot set `process.env.TZ` itself, because Jest gives it a
 * copy of the environment. The initial zone returns after each test.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  initialTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent({ name }) {
    if (name === 'test_done') process.env.TZ = this.initialTimeZone;
  }
};
