import { runInThisContext } from 'node:vm';

// Jest gives a test a copy of `process`. Node resets its time zone only for the original's `env`.
const nodeEnv = runInThisContext('process').env;
const initialTimeZone = nodeEnv.TZ;

afterEach(() => {
  if (initialTimeZone === undefined) delete nodeEnv.TZ;
  else nodeEnv.TZ = initialTimeZone;
});

/** Sets the time zone of `Date` and `Intl` until the end of the test. */
export function setTimeZone(timeZone) {
  nodeEnv.TZ = timeZone;
}
