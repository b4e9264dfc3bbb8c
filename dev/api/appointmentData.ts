import {fromZonedTime} from 'date-fns-tz';
import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';

import type {
  Appointment,
  AvailabilityDay,
  Branch,
  Reminder,
} from '../../src/api/types.generated';
import {toCalendarDate} from '../../src/utils/dates';
import {ANA} from './auth';
import {createBranches, createStudies} from './catalogData';

const toIsoString = (time: number) => new Date(time).toISOString();

/** Returns Ana's unpaid lipid panel at Del Valle tomorrow at 07:30, with `overrides`. */
export function buildAppointment(
  overrides: Partial<Appointment> = {},
): Appointment {
  const {
    id = 'appointment-1',
    slotStart = '2027-01-12T13:30:00.000Z',
    studyIds = ['perfil-lipidos'],
    branch = createBranches()[0],
  } = overrides;
  const getTimeBefore = (hours: number) =>
    toIsoString(Date.parse(slotStart) - hours * millisecondsInHour);
  const reminder: Reminder = {
    id: `${id}/${slotStart}`,
    event: 'reminder_two_hours_before',
    dueAt: getTimeBefore(2),
  };
  return {
    id,
    forPersonId: ANA.id,
    personName: ANA.fullName,
    branchId: branch.id,
    branch,
    studyIds,
    studies: createStudies().filter(study => studyIds.includes(study.id)),
    slotStart,
    status: 'booked',
    isPaid: false,
    changeDeadline: getTimeBefore(2),
    reminders: Date.parse(reminder.dueAt) > Date.now() ? [reminder] : [],
    ...overrides,
  };
}

/** Returns 31 days of future slots from 07:00 to 12:45 at `branch`, which keeps test trees small. */
export function buildAvailabilityDays(
  {timeZone, closedDates = []}: Branch,
  isFree: (slotStart: string) => boolean,
): AvailabilityDay[] {
  const today = Date.parse(toCalendarDate(Date.now(), timeZone));
  return Array.from({length: 31}, (_day, dayIndex) => {
    const date = toIsoString(today + dayIndex * millisecondsInDay).slice(0, 10);
    const opening = fromZonedTime(`${date}T07:00`, timeZone).getTime();
    const slotCount = closedDates.includes(date) ? 0 : 24;
    const slots = Array.from(
      {length: slotCount},
      (_slot, slotIndex) => opening + slotIndex * 15 * millisecondsInMinute,
    )
      .filter(time => time > Date.now())
      .map(toIsoString)
      .map(start => ({start, isFree: isFree(start)}));
    return {date, slots};
  });
}
