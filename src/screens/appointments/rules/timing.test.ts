import {buildAppointment} from '../../../../dev/api/appointmentData';
import {getFastingStart, groupByDay, isChangeable, isUpcoming} from './timing';

const SLOT_START = '2027-01-12T07:30:00-06:00';

describe('getFastingStart', () => {
  it('starts the longest of 8 and 12 hours at 19:30 the day before', () => {
    const studies = [{fastingHours: 8}, {}, {fastingHours: 12}];

    expect(getFastingStart(SLOT_START, studies)).toBe(
      Date.parse('2027-01-11T19:30:00-06:00'),
    );
  });

  it('counts elapsed hours on the night that Tijuana moves its clocks', () => {
    expect(
      getFastingStart('2027-03-14T07:30:00-07:00', [{fastingHours: 12}]),
    ).toBe(Date.parse('2027-03-13T18:30:00-08:00'));
  });

  it('is undefined when no study needs a fast', () => {
    expect(
      getFastingStart(SLOT_START, [{fastingHours: 0}, {}]),
    ).toBeUndefined();
  });
});

describe('isChangeable', () => {
  it.each([
    ['2027-01-12T05:30:00.000-06:00', true],
    ['2027-01-12T05:30:00.001-06:00', false],
  ])('at %s is %s for a slot at 07:30', (now, expected) => {
    expect(isChangeable(SLOT_START, Date.parse(now))).toBe(expected);
  });
});

describe('isUpcoming', () => {
  it.each([
    ['booked', '2027-01-12T08:29:00-06:00', true],
    ['booked', '2027-01-12T08:30:00-06:00', false],
    ['cancelled', '2027-01-11T08:00:00-06:00', false],
  ] as const)(
    'for a %s slot at 07:30, at %s is %s',
    (status, now, expected) => {
      const appointment = buildAppointment({slotStart: SLOT_START, status});

      expect(isUpcoming(appointment, Date.parse(now))).toBe(expected);
    },
  );
});

describe('groupByDay', () => {
  it('groups by the date at the branch, not in UTC', () => {
    const [morning, evening, nextDay] = [
      SLOT_START,
      '2027-01-12T18:45:00-06:00',
      '2027-01-13T07:00:00-06:00',
    ].map(slotStart => buildAppointment({slotStart}));

    expect(groupByDay([morning, evening, nextDay])).toEqual([
      [morning, evening],
      [nextDay],
    ]);
  });
});
