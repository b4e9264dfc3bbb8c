import {buildBranch} from '../../../dev/api/catalogData';
import type {Branch} from '../../api/types.generated';
import {getOpeningState} from './openingHours';

const getState = (instant: string, overrides: Partial<Branch> = {}) =>
  getOpeningState(
    buildBranch({id: 'branch', name: 'Branch', ...overrides}),
    new Date(instant),
  );

it('is open from the opening minute until just before the closing one', () => {
  expect(getState('2027-01-11T12:59:00Z')).toMatchObject({
    kind: 'opensLater',
    dayOffset: 0,
  });
  expect(getState('2027-01-11T13:00:00Z')).toEqual({
    kind: 'open',
    closesAt: '19:00',
  });
  expect(getState('2027-01-12T00:59:00Z').kind).toBe('open');
  expect(getState('2027-01-12T01:00:00Z')).toMatchObject({
    kind: 'opensLater',
    dayOffset: 1,
  });
});

it("follows the branch's daylight saving time", () => {
  const tijuana = {timeZone: 'America/Tijuana'};
  expect(getState('2027-03-13T14:00:00Z', tijuana).kind).toBe('opensLater');
  expect(getState('2027-03-13T15:00:00Z', tijuana).kind).toBe('open');
  expect(getState('2027-03-15T14:00:00Z', tijuana).kind).toBe('open');
});

it('skips closed dates and days without hours', () => {
  const hours = {open: '08:00', close: '14:00'};
  expect(
    getState('2027-01-11T15:00:00Z', {
      hours: {monday: hours, thursday: hours},
      closedDates: ['2027-01-11'],
    }),
  ).toEqual({
    kind: 'opensLater',
    opensAt: '08:00',
    dayOffset: 3,
    weekday: 'thursday',
  });
});

it('recognizes a day that is open for 24 hours', () => {
  const hours = {monday: {open: '00:00', close: '24:00'}};
  expect(getState('2027-01-11T15:00:00Z', {hours}).kind).toBe('openAllDay');
});

it('is closed when no day has hours', () => {
  expect(getState('2027-01-11T15:00:00Z', {hours: {}}).kind).toBe('closed');
});
