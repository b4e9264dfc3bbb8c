import {randomUUID} from 'node:crypto';

import type {Page} from '@playwright/test';
import {formatInTimeZone} from 'date-fns-tz';

import type {
  Appointment,
  AppointmentInput,
  Availability,
  Branch,
} from '../../src/api/types.generated';
import {labClient, type Account} from './apiClient';

const HOUR_MS = 3_600_000;

function fetchAvailability({api}: Account, branchId: string) {
  return api.request<Availability>('GET', `/branches/${branchId}/availability`);
}

/** `dayOffset` is 0 for today at the branch. */
export function getDay(page: Page, dayOffset: number) {
  return page
    .getByRole('radiogroup', {name: 'Día', exact: true})
    .getByRole('radio')
    .nth(dayOffset);
}

export function getSlot(page: Page, clockTime: string) {
  return page.getByRole('radio', {name: clockTime, exact: true});
}

/** Returns a free slot at `clockTime` (`HH:mm`), `dayOffset` days from today or later. */
export async function findFreeSlot(
  account: Account,
  branchId: string,
  dayOffset: number,
  clockTime: string,
): Promise<string> {
  const {days, timeZone} = await fetchAvailability(account, branchId);
  return days
    .slice(dayOffset)
    .flatMap(day => day.slots)
    .find(
      ({start, isFree}) =>
        isFree && formatInTimeZone(start, timeZone, 'HH:mm') === clockTime,
    )!.start;
}

/** Books a lipid panel at Del Valle for the account holder, unless `input` says otherwise. */
export function bookAppointment(
  {api, patient}: Account,
  input: Partial<AppointmentInput> & Pick<AppointmentInput, 'slotStart'>,
): Promise<Appointment> {
  return api.request('POST', '/appointments', {
    forPersonId: patient.id,
    branchId: 'del-valle',
    studyIds: ['perfil-lipidos'],
    ...input,
  });
}

/** Books the first slot that is at least an hour away, whatever the time of day. */
export async function bookInOneHour(account: Account): Promise<Appointment> {
  const branches = await account.api.request<Branch[]>('GET', '/branches');
  const delValle = branches.find(({id}) => id === 'del-valle')!;
  const allDay = {open: '00:00', close: '24:00'};
  const branch: Branch = {
    ...delValle,
    id: randomUUID(),
    name: 'Del Valle 24 horas',
    closedDates: [],
    hours: Object.fromEntries(
      Object.keys(delValle.hours).map(weekday => [weekday, allDay]),
    ),
  };
  const branchPath = `/lab/branches/${branch.id}`;

  await labClient.request('PUT', branchPath, branch);
  const {days} = await fetchAvailability(account, branch.id);
  const slot = days
    .flatMap(day => day.slots)
    .find(({start}) => Date.parse(start) >= Date.now() + HOUR_MS)!;
  const appointment = await bookAppointment(account, {
    branchId: branch.id,
    slotStart: slot.start,
  });
  // An inactive branch keeps its appointments and stays out of other tests' lists.
  await labClient.request('PUT', branchPath, {...branch, active: false});
  return appointment;
}
