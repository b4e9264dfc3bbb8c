import {format} from 'date-fns/format';

import {convertToZonedDate, convertToZonedTime} from './timeZones';

const ZONES = [
  'America/Bahia_Banderas',
  'America/Chihuahua',
  'America/Ciudad_Juarez',
  'America/Mazatlan',
  'America/Merida',
  'America/Mexico_City',
  'America/Monterrey',
  'America/Ojinaga',
];
const SUMMER = new Date('2027-07-01T14:00:00Z');
const WINTER = new Date('2027-01-11T03:30:00Z');

afterEach(() => jest.restoreAllMocks());

it.each(ZONES)('agrees with the current rules of %s', timeZone => {
  for (const instant of [SUMMER, WINTER]) {
    const expected = instant.toLocaleString('sv', {timeZone});

    expect(
      format(convertToZonedDate(instant, timeZone), 'yyyy-MM-dd HH:mm:ss'),
    ).toBe(expected);
    expect(format(convertToZonedTime(instant, timeZone), 'HH:mm:ss')).toBe(
      expected.slice(-8),
    );
  }
});

it("does not use the system's rules for Mexico City", () => {
  const formatToParts = jest.spyOn(
    Intl.DateTimeFormat.prototype,
    'formatToParts',
  );

  const date = convertToZonedDate(SUMMER, 'America/Mexico_City');

  expect(date.getHours()).toBe(8);
  expect(formatToParts).not.toHaveBeenCalled();
});

it('keeps the daylight saving time of dates before the reform', () => {
  const instant = new Date('2022-07-01T14:00:00Z');

  expect(convertToZonedTime(instant, 'America/Mexico_City').getHours()).toBe(9);
});
