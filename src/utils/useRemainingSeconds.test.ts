import {formatCountdown} from './useRemainingSeconds';

describe('formatCountdown', () => {
  it.each([
    [5, '0:05'],
    [892, '14:52'],
    [3725, '1:02:05'],
  ])('formats %d seconds as %s', (seconds, expected) => {
    expect(formatCountdown(seconds)).toBe(expected);
  });
});
