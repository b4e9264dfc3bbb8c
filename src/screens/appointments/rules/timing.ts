import {millisecondsInHour} from 'date-fns/constants';

import type {Appointment} from '../../../api/types.generated';
import {toCalendarDate} from '../../../utils/dates';
import {
  mergePreparation,
  type StudyPreparation,
} from '../../studies/preparation';

const CHANGE_NOTICE = 2 * millisecondsInHour;
/** The server lists an appointment as upcoming for this long after its start. */
const LATE_ARRIVAL_PERIOD = millisecondsInHour;

/** Returns when the longest fast of `studies` starts, or undefined when none needs one. */
export function getFastingStart(
  slotStart: string,
  studies: readonly StudyPreparation[],
): number | undefined {
  const {fastingHours} = mergePreparation(studies);
  return fastingHours > 0
    ? Date.parse(slotStart) - fastingHours * millisecondsInHour
    : undefined;
}

/** Returns the last instant at which an appointment at `slotStart` can be cancelled or moved. */
export function getChangeDeadline(slotStart: string): number {
  return Date.parse(slotStart) - CHANGE_NOTICE;
}

export function isChangeable(slotStart: string, now: number): boolean {
  return now <= getChangeDeadline(slotStart);
}

export function isUpcoming(appointment: Appointment, now: number): boolean {
  return (
    appointment.status === 'booked' &&
    Date.parse(appointment.slotStart) > now - LATE_ARRIVAL_PERIOD
  );
}

/** Returns the appointment's day at its branch, as `YYYY-MM-DD`. */
export function getLocalDate({slotStart, branch}: Appointment): string {
  return toCalendarDate(slotStart, branch.timeZone);
}

/** Groups consecutive `appointments` that share a date at their branches. */
export function groupByDay(appointments: Appointment[]): Appointment[][] {
  const groups: Appointment[][] = [];
  let groupDate: string | undefined;
  for (const appointment of appointments) {
    const date = getLocalDate(appointment);
    if (date !== groupDate) {
      groups.push([]);
      groupDate = date;
    }
    groups[groups.length - 1].push(appointment);
  }
  return groups;
}
