import {setTimeZone} from '../timeZone';

const DEFAULT_TIME_ZONE = 'UTC';

setTimeZone(DEFAULT_TIME_ZONE);

afterEach(() => {
  setTimeZone(DEFAULT_TIME_ZONE);
  jest.useRealTimers();
});
