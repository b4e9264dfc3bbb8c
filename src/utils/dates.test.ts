import {formatDate, getDayOffset} from './dates';

describe('formatDate', () => {
  it.each([
    ['2027-03-13T15:00:00Z', 'America/Tijuana', '7:00'],
    ['2027-03-15T14:00:00Z', 'America/Tijuana', '7:00'],
    ['2027-03-15T14:00:00Z', 'America/Mexico_City', '8:00'],
    ['2027-03-14T09:59:00Z', 'America/Tijuana', '1:59'],
    ['2027-03-14T10:00:00Z', 'America/Tijuana', '3:00'],
    // 2:30 does not exist that day in the device's zone, Tijuana.
    ['2027-03-14T08:30:00Z', 'America/Mexico_City', '2:30'],
  ])('shows %s in %s as %s', (instant, timeZone, expected) => {
    expect(formatDate(instant, 'time', 'es', timeZone)).toBe(expected);
  });

  it.each([undefined, 'Pacific/Honolulu', 'Asia/Tokyo'])(
    'does not shift a calendar date in the zone %s',
    timeZone => {
      expect(formatDate('1968-03-01', 'date', 'es', timeZone)).toBe(
        '1 mar 1968',
      );
    },
  );

  it.each([
    ['es', '11 de enero de 2027'],
    ['en', 'January 11, 2027'],
  ] as const)('follows the language %s', (language, expected) => {
    expect(formatDate('2027-01-11', 'longDate', language)).toBe(expected);
  });
});

describe('getDayOffset', () => {
  it.each([
    ['America/Mexico_City', 1],
    ['America/Tijuana', 0],
  ])('counts calendar days in %s', (timeZone, expected) => {
    expect(
      getDayOffset('2027-01-12T06:30:00Z', '2027-01-11T15:00:00Z', timeZone),
    ).toBe(expected);
  });
});
