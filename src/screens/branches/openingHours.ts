import {millisecondsInDay} from 'date-fns/constants';
import {format} from 'date-fns/format';
import type {Branch, WeeklyHours} from '../../api/types.generated';
import {convertToZonedDate} from '../../utils/timeZones';

export type Weekday = keyof WeeklyHours;

export const WEEKDAYS: Weekday[] = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
];

const LOOKAHEAD_DAYS = 7;

type Schedule = Pick<Branch, 'closedDates' | 'hours' | 'timeZone'>;

export type OpeningState =
  | {kind: 'open'; closesAt: string}
  | {kind: 'openAllDay'}
  | {kind: 'opensLater'; opensAt: string; dayOffset: number; weekday: Weekday}
  | {kind: 'closed'};

/** Returns the branch's own date (YYYY-MM-DD), weekday and time (HH:mm) at `now`. */
export function getLocalTime({timeZone}: Schedule, now: Date) {
  const [date, time] = format(
    convertToZonedDate(now, timeZone),
    'yyyy-MM-dd HH:mm',
  ).split(' ');
  return {...addDays(date, 0), time};
}

/** Counts in UTC, where every day has 24 hours. */
function addDays(date: string, dayCount: number) {
  const midnight = new Date(Date.parse(date) + dayCount * millisecondsInDay);
  return {
    date: midnight.toISOString().slice(0, 10),
    weekday: WEEKDAYS[(midnight.getUTCDay() + 6) % 7],
  };
}

/** Returns whether the branch is open at `now` and when that changes, in its own time zone. */
export function getOpeningState(branch: Schedule, now: Date): OpeningState {
  const today = getLocalTime(branch, now);
  // A weekday more than six days away would be read as this week's.
  for (let dayOffset = 0; dayOffset < LOOKAHEAD_DAYS; dayOffset++) {
    const {date, weekday} = addDays(today.date, dayOffset);
    const hours = branch.hours[weekday];
    if (!hours || branch.closedDates?.includes(date)) {
      continue;
    }
    if (dayOffset > 0 || today.time < hours.open) {
      return {kind: 'opensLater', opensAt: hours.open, dayOffset, weekday};
    }
    if (hours.open === '00:00' && hours.close === '24:00') {
      return {kind: 'openAllDay'};
    }
    if (today.time < hours.close) {
      return {kind: 'open', closesAt: hours.close};
    }
  }
  return {kind: 'closed'};
}
