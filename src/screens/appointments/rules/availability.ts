import type {AvailabilityDay, Slot} from '../../../api/types.generated';
import {convertToZonedTime} from '../../../utils/timeZones';
import type {StudyPreparation} from '../../studies/preparation';
import {getFastingStart} from './timing';

/** What narrows a branch's free slots for one person. */
export interface SlotLimits {
  /** The starts of the person's appointments, which cannot be held twice. */
  heldStarts: string[];
  /** When the purchase that pays for the visit expires. */
  latestStart?: string;
}

/** Drops the slots that started since `days` was loaded, and closes those outside `limits`. */
export function applySlotLimits(
  days: AvailabilityDay[],
  {heldStarts, latestStart}: SlotLimits,
  now: number,
): AvailabilityDay[] {
  const heldTimes = new Set(heldStarts.map(start => Date.parse(start)));
  const latestTime = latestStart ? Date.parse(latestStart) : Infinity;
  return days.map(({date, slots}) => ({
    date,
    slots: slots.flatMap(({start, isFree}) => {
      const time = Date.parse(start);
      const isAllowed = time <= latestTime && !heldTimes.has(time);
      return time > now ? {start, isFree: isFree && isAllowed} : [];
    }),
  }));
}

export function listFreeSlots(day: AvailabilityDay): Slot[] {
  return day.slots.filter(slot => slot.isFree);
}

function isMorning({start}: Slot, timeZone: string): boolean {
  return convertToZonedTime(Date.parse(start), timeZone).getHours() < 12;
}

/** Returns the first day with a free slot, preferring a morning whose fast can still start on time. */
export function findDefaultDay(
  days: AvailabilityDay[],
  studies: readonly StudyPreparation[],
  timeZone: string,
  now: number,
): AvailabilityDay {
  function suitsFast(slot: Slot) {
    const fastingStart = getFastingStart(slot.start, studies);
    // An afternoon slot would have the patient fast through the day.
    return (
      fastingStart === undefined ||
      (fastingStart >= now && isMorning(slot, timeZone))
    );
  }
  return (
    days.find(day => listFreeSlots(day).some(suitsFast)) ??
    findNextFreeDay(days, '') ??
    days[0]
  );
}

/** Returns the first day with a free slot after `date`, or else the last one before it. */
export function findNextFreeDay(
  days: AvailabilityDay[],
  date: string,
): AvailabilityDay | undefined {
  const freeDays = days.filter(day => listFreeSlots(day).length > 0);
  return freeDays.find(day => day.date > date) ?? freeDays.pop();
}

/** Returns the morning and the afternoon of one day's `slots`, omitting an empty one. */
export function splitAtNoon(slots: Slot[], timeZone: string) {
  const morning = slots.filter(slot => isMorning(slot, timeZone));
  const periods = [
    {period: 'morning', slots: morning},
    {period: 'afternoon', slots: slots.slice(morning.length)},
  ] as const;
  return periods.filter(period => period.slots.length > 0);
}
