const { TestEnvironment } = require('jest-environment-node');

/** Sets the time zone of the worker process. Inside a test, `process.env` is only a copy. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
    super(config, context);
  }
};
