import type {AvailabilityDay} from '../../../api/types.generated';
import {
  applySlotLimits,
  findDefaultDay,
  findNextFreeDay,
  splitAtNoon,
} from './availability';

const NOW = Date.parse('2027-01-11T09:00:00Z');

function buildDay(date: string, ...clockTimes: string[]): AvailabilityDay {
  const slots = clockTimes.map(time => ({
    start: `${date}T${time}:00Z`,
    isFree: true,
  }));
  return {date, slots};
}

describe('applySlotLimits', () => {
  const day = buildDay('2027-01-11', '09:00', '09:15', '09:30');
  const listFreeFlags = ([{slots}]: AvailabilityDay[]) =>
    slots.map(slot => slot.isFree);

  it('drops a slot that has started', () => {
    expect(applySlotLimits([day], {heldStarts: []}, NOW)).toEqual([
      buildDay('2027-01-11', '09:15', '09:30'),
    ]);
  });

  it('closes a slot that the person holds', () => {
    const limits = {heldStarts: ['2027-01-11T03:15:00-06:00']};

    expect(listFreeFlags(applySlotLimits([day], limits, NOW))).toEqual([
      false,
      true,
    ]);
  });

  it('closes the slots after the purchase expires', () => {
    const limits = {heldStarts: [], latestStart: '2027-01-11T09:15:00Z'};

    expect(listFreeFlags(applySlotLimits([day], limits, NOW))).toEqual([
      true,
      false,
    ]);
  });
});

describe('findDefaultDay', () => {
  const today = buildDay('2027-01-11', '10:00');
  const tomorrow = buildDay('2027-01-12', '07:00');

  it('chooses the first day with a free slot', () => {
    expect(
      findDefaultDay([buildDay('2027-01-10'), today, tomorrow], [], 'UTC', NOW),
    ).toBe(today);
  });

  it('skips a day on which it is too late to start the fast', () => {
    expect(
      findDefaultDay([today, tomorrow], [{fastingHours: 8}], 'UTC', NOW),
    ).toBe(tomorrow);
  });

  it('skips a day on which only an afternoon leaves time for the fast', () => {
    const days = [buildDay('2027-01-11', '10:00', '18:00'), tomorrow];

    expect(findDefaultDay(days, [{fastingHours: 8}], 'UTC', NOW)).toBe(
      tomorrow,
    );
  });
});

describe('findNextFreeDay', () => {
  const days = [
    buildDay('2027-01-11', '10:00'),
    buildDay('2027-01-12'),
    buildDay('2027-01-13', '10:00'),
    buildDay('2027-01-14'),
  ];

  it.each(['2027-01-12', '2027-01-14'])('offers the 13th for %s', date => {
    expect(findNextFreeDay(days, date)?.date).toBe('2027-01-13');
  });
});

describe('splitAtNoon', () => {
  it('splits at noon in the time zone of the branch', () => {
    const {slots} = buildDay('2027-01-12', '17:45', '18:00');

    expect(splitAtNoon(slots, 'America/Mexico_City')).toEqual([
      {period: 'morning', slots: [slots[0]]},
      {period: 'afternoon', slots: [slots[1]]},
    ]);
  });
});
