import {listStudyIds, type PrepaidVisit} from './prepayment';

export const BOOKING_STEPS = ['studies', 'branch', 'slot', 'confirm'] as const;

export type BookingStep = (typeof BOOKING_STEPS)[number];

/** The answers that an entry point already knows. */
export interface BookingParams {
  studyIds?: string[];
  purchaseId?: string;
  branchId?: string;
  /** The account holder when absent. */
  forPersonId?: string;
  /** The day that the slot step opens on, as `YYYY-MM-DD` at the branch. */
  date?: string;
}

export interface SlotChoice {
  /** The day on screen, as `YYYY-MM-DD` at the branch. */
  date?: string;
  slotStart?: string;
}

export interface BookingDraft extends BookingParams, SlotChoice {
  studyIds: string[];
}

/** Fills in the studies and the person when `params` names a purchase that leaves one choice. */
export function createDraft(
  params: BookingParams,
  prepaidVisits: PrepaidVisit[],
): BookingDraft {
  const visits = prepaidVisits.filter(
    ({purchase, forPersonId}) =>
      purchase.id === params.purchaseId &&
      forPersonId === (params.forPersonId ?? forPersonId),
  );
  if (params.studyIds || visits.length !== 1) {
    return {...params, studyIds: params.studyIds ?? []};
  }
  const [visit] = visits;
  const {forPersonId} = visit;
  return {...params, forPersonId, studyIds: listStudyIds(visit)};
}

/** Returns the first step that `draft` leaves unanswered. */
export function getNextStep(draft: BookingDraft): BookingStep {
  if (draft.studyIds.length === 0) {
    return 'studies';
  }
  if (!draft.branchId) {
    return 'branch';
  }
  return draft.slotStart ? 'confirm' : 'slot';
}

/** Returns the history with `step` last. It drops later steps, so going back always moves left. */
export function pushStep(
  history: BookingStep[],
  step: BookingStep,
): BookingStep[] {
  const stepIndex = BOOKING_STEPS.indexOf(step);
  return [
    ...history.filter(visited => BOOKING_STEPS.indexOf(visited) < stepIndex),
    step,
  ];
}
