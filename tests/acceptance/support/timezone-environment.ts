import { env } from 'node:process';
import { TestEnvironment } from 'jest-environment-node';

/**
 * Gives a test file `setPhoneTimezone`. A test cannot set TZ itself, because Jest hands it a copy
 * of `process.env`.
 */
export default class TimezoneEnvironment extends TestEnvironment {
  // As in React Native's own environment, which this one replaces.
  customExportConditions = ['require', 'react-native'];
  usualTimezone = env.TZ;

  async setup() {
    await super.setup();
    this.global.setPhoneTimezone = (timezone) => {
      env.TZ = timezone;
    };
  }

  async teardown() {
    env.TZ = this.usualTimezone;
    await super.teardown();
  }
}
