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

/** Returns the first day on which a fast can still start on time, or else the first with a free slot. */
export function findDefaultDay(
  days: AvailabilityDay[],
  studies: readonly StudyPreparation[],
  now: number,
): AvailabilityDay {
  const canFastInTime = ({start}: Slot) =>
    (getFastingStart(start, studies) ?? now) >= now;
  return (
    days.find(day => listFreeSlots(day).some(canFastInTime)) ??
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
  const isMorning = ({start}: Slot) =>
    convertToZonedTime(Date.parse(start), timeZone).getHours() < 12;
  const morning = slots.filter(isMorning);
  const periods = [
    {period: 'morning', slots: morning},
    {period: 'afternoon', slots: slots.slice(morning.length)},
  ] as const;
  return periods.filter(period => period.slots.length > 0);
}
