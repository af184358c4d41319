import { getNextUpdatedAt } from '../timestamp';

it('returns the current time', () => {
  expect(getNextUpdatedAt('1970-01-01T00:00:01.000Z', 5000)).toBe('1970-01-01T00:00:05.000Z');
});

it('advances although the device clock was set backwards', () => {
  expect(getNextUpdatedAt('1970-01-01T00:00:05.000Z', 1000)).toBe('1970-01-01T00:00:05.001Z');
});
