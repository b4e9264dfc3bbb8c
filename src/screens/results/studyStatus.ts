import type {
  OrderStudy,
  OrderStudySummary,
  StudyStatus,
} from '../../api/types.generated';

/** The normal course of a study, in order. */
export const PROGRESS_STATUSES = [
  'registered',
  'sample_taken',
  'in_process',
  'validated',
  'delivered',
] as const satisfies StudyStatus[];

export type ProgressStatus = (typeof PROGRESS_STATUSES)[number];
export type InterruptedStatus = Exclude<StudyStatus, ProgressStatus>;

export function isStudyReady({status}: Pick<OrderStudySummary, 'status'>) {
  return status === 'validated' || status === 'delivered';
}

export function isInterrupted(
  status: StudyStatus,
): status is InterruptedStatus {
  return getProgressIndex(status) === -1;
}

/** Returns -1 for a status outside the normal course. */
function getProgressIndex(status: StudyStatus): number {
  return PROGRESS_STATUSES.findIndex(candidate => candidate === status);
}

export type OrderStatus =
  | {kind: StudyStatus | 'corrected'}
  | {kind: 'partly_ready'; readyCount: number; studyCount: number};

/**
 * Sums up an order for its row in the list. What the patient must act on comes first, and a
 * cancelled study does not keep the rest from counting as ready.
 */
export function getOrderStatus(studies: OrderStudySummary[]): OrderStatus {
  const activeStudies = studies.filter(({status}) => status !== 'cancelled');
  if (activeStudies.length === 0) {
    return {kind: 'cancelled'};
  }
  for (const kind of ['sample_rejected', 'withdrawn'] as const) {
    if (activeStudies.some(({status}) => status === kind)) {
      return {kind};
    }
  }
  const readyCount = activeStudies.filter(isStudyReady).length;
  if (readyCount === activeStudies.length) {
    const isCorrected = activeStudies.some(study => study.correctedAt);
    return {kind: isCorrected ? 'corrected' : 'validated'};
  }
  if (readyCount > 0) {
    return {kind: 'partly_ready', readyCount, studyCount: activeStudies.length};
  }
  return {kind: PROGRESS_STATUSES[getCompletedStepCount(activeStudies) - 1]};
}

/** Counts the steps that the slowest pending study has reached: 0 when none is pending. */
export function getCompletedStepCount(studies: OrderStudySummary[]): number {
  const stepCounts = studies
    .filter(study => !isStudyReady(study) && !isInterrupted(study.status))
    .map(({status}) => getProgressIndex(status) + 1);
  return stepCounts.length > 0 ? Math.min(...stepCounts) : 0;
}

export interface TimelineStep {
  status: StudyStatus;
  state: 'done' | 'current' | 'pending' | 'interrupted';
  /** Absent for a pending step, and for one that the lab skipped. */
  changedAt?: string;
}

/** Returns the five steps of a study, or the steps that it reached before its interruption. */
export function buildTimeline(
  study: Pick<OrderStudy, 'status' | 'statusHistory' | 'updatedAt'>,
): TimelineStep[] {
  const {status, statusHistory, updatedAt} = study;
  const newestFirst = [...statusHistory].reverse();
  const reachedIndex = getProgressIndex(
    newestFirst.find(change => !isInterrupted(change.status))?.status ??
      'registered',
  );
  const reachedSteps = PROGRESS_STATUSES.slice(0, reachedIndex + 1).map(
    (step): TimelineStep => ({
      status: step,
      state: step === status && !isStudyReady(study) ? 'current' : 'done',
      changedAt: newestFirst.find(change => change.status === step)?.changedAt,
    }),
  );
  const remainingSteps: TimelineStep[] = isInterrupted(status)
    ? [{status, state: 'interrupted', changedAt: updatedAt}]
    : PROGRESS_STATUSES.slice(reachedIndex + 1).map(step => ({
        status: step,
        state: 'pending',
      }));
  return [...reachedSteps, ...remainingSteps];
}
