import {format} from 'date-fns/format';
import {enUS} from 'date-fns/locale/en-US';
import {es} from 'date-fns/locale/es';
import {parseISO} from 'date-fns/parseISO';

import type {Language} from '../i18n';
import {convertToZonedDate, convertToZonedTime} from './timeZones';

/** An instant, or a calendar date (`YYYY-MM-DD`), which no time zone shifts. */
export type DateInput = Date | number | string;

const LOCALES = {es, en: enUS};
const CALENDAR_DATE = /^\d{4}-\d{2}-\d{2}$/;
const MILLISECONDS_PER_DAY = 86_400_000;

const PATTERNS = {
  /** 7:30 */
  time: {es: 'H:mm', en: 'h:mm\u00a0a'},
  /** 11 */
  day: {es: 'd', en: 'd'},
  /** lun */
  weekday: {es: 'EEE', en: 'EEE'},
  /** enero */
  longMonth: {es: 'MMMM', en: 'MMMM'},
  /** 2027 */
  year: {es: 'yyyy', en: 'yyyy'},
  /** ene 27 */
  monthYear: {es: 'MMM yy', en: 'MMM ’yy'},
  /** 11 ene */
  dayMonth: {es: 'd MMM', en: 'MMM d'},
  /** 11 de enero */
  longDayMonth: {es: "d 'de' MMMM", en: 'MMMM d'},
  /** lunes 11 de enero */
  weekdayDayMonth: {es: "EEEE d 'de' MMMM", en: 'EEEE, MMMM d'},
  /** 11 ene 2027 */
  date: {es: 'd MMM yyyy', en: 'MMM d, yyyy'},
  /** 11 de enero de 2027 */
  longDate: {es: "d 'de' MMMM 'de' yyyy", en: 'MMMM d, yyyy'},
  /** 11/01/2027 */
  numericDate: {es: 'dd/MM/yyyy', en: 'MM/dd/yyyy'},
  /** 2027-01-11 */
  iso: {es: 'yyyy-MM-dd', en: 'yyyy-MM-dd'},
} satisfies Record<string, Record<Language, string>>;

/** `dateTime` is `date` followed by `time`. */
export type DateStyle = keyof typeof PATTERNS | 'dateTime';

/** Formats `value` in the IANA zone `timeZone`, or in the device's zone. */
export function formatDate(
  value: DateInput,
  style: DateStyle,
  language: Language,
  timeZone?: string,
): string {
  if (style === 'dateTime') {
    return (['date', 'time'] as const)
      .map(part => formatDate(value, part, language, timeZone))
      .join(', ');
  }
  const date = typeof value === 'string' ? parseISO(value) : value;
  const isCalendarDate = typeof value === 'string' && CALENDAR_DATE.test(value);
  const pattern = PATTERNS[style][language];
  const options = {locale: LOCALES[language]};
  if (!timeZone || isCalendarDate) {
    return format(date, pattern, options);
  }
  const convert = style === 'time' ? convertToZonedTime : convertToZonedDate;
  return format(convert(date, timeZone), pattern, options);
}

/** Returns the calendar date (`YYYY-MM-DD`) of `value` in `timeZone`. */
export function toCalendarDate(value: DateInput, timeZone?: string): string {
  return formatDate(value, 'iso', 'en', timeZone);
}

/** Counts calendar days from `now` to `value` in `timeZone`: tomorrow is 1. */
export function getDayOffset(
  value: DateInput,
  now: DateInput,
  timeZone?: string,
): number {
  const difference =
    Date.parse(toCalendarDate(value, timeZone)) -
    Date.parse(toCalendarDate(now, timeZone));
  return difference / MILLISECONDS_PER_DAY;
}
