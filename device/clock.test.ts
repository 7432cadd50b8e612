import timeZone from 'dittybox-time-zone';
import {clock} from './clock';

jest.mock('dittybox-time-zone', () => ({
  refresh: jest.fn(),
}));

const MINUTE = 60_000;
const listener = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({now: new Date(2027, 0, 7, 23, 50)});
});

afterEach(() => jest.useRealTimers());

it('has Hermes read the time zone again whenever it tells the time', () => {
  clock.now();

  expect(timeZone.refresh).toHaveBeenCalledTimes(1);
});

it('is silent while the day lasts', () => {
  clock.onMidnight(listener);

  jest.advanceTimersByTime(9 * MINUTE);

  expect(listener).not.toHaveBeenCalled();
});

it('calls back once for each midnight', () => {
  clock.onMidnight(listener);

  jest.advanceTimersByTime(25 * 60 * MINUTE);

  expect(listener).toHaveBeenCalledTimes(2);
});

it('notices within a minute that the day was set back', () => {
  clock.onMidnight(listener);

  jest.setSystemTime(new Date(2027, 0, 6, 12));
  jest.advanceTimersByTime(MINUTE);

  expect(listener).toHaveBeenCalledTimes(1);
});
