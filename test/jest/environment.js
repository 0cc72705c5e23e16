const {TestEnvironment} = require('jest-environment-node');

/**
 * Exposes the real `process.env` as `hostEnvironment`. A test's own
 * `process.env` is a copy, so setting `TZ` on it has no effect on `Date`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.hostEnvironment = process.env;
  }
};
