// The package's main entry, and its formatters, import all of date-fns.
import {toZonedTime} from 'date-fns-tz/toZonedTime';

/**
 * Hermes takes its zone rules from the system, and a phone that got no update after Mexico's 2022
 * reform still applies daylight saving time. These UTC offsets hold from the reform on.
 */
const FIXED_OFFSETS: Partial<Record<string, string>> = {
  'America/Bahia_Banderas': '-06',
  'America/Chihuahua': '-06',
  'America/Mazatlan': '-07',
  'America/Merida': '-06',
  'America/Mexico_City': '-06',
  'America/Monterrey': '-06',
};

/** The reform created or changed these border zones, which follow the ones across the border. */
const EQUIVALENT_ZONES: Partial<Record<string, string>> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Ojinaga': 'America/Chicago',
};

const REFORM_TIME = Date.parse('2022-10-30T08:00:00Z');

const findFixedOffset = (instant: Date | number, timeZone: string) =>
  Number(instant) >= REFORM_TIME ? FIXED_OFFSETS[timeZone] : undefined;

/** Returns a date whose local fields are those of `instant` in the IANA zone `timeZone`. */
export function convertToZonedDate(
  instant: Date | number,
  timeZone: string,
): Date {
  return toZonedTime(
    instant,
    findFixedOffset(instant, timeZone) ??
      EQUIVALENT_ZONES[timeZone] ??
      timeZone,
  );
}

/**
 * Returns a date whose local hour and minute are those of `instant` in `timeZone`.
 * `convertToZonedDate` adds an hour to a time that the device's own zone skips.
 */
export function convertToZonedTime(
  instant: Date | number,
  timeZone: string,
): Date {
  const offset = findFixedOffset(instant, timeZone);
  if (!offset) {
    return convertToZonedDate(instant, timeZone);
  }
  const date = new Date(instant);
  const hour = date.getUTCHours() + Number(offset);
  return new Date(2000, 0, 1, hour, date.getUTCMinutes());
}
