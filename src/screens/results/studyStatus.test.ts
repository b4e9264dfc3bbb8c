import type {OrderStudySummary, StudyStatus} from '../../api/types.generated';
import {
  buildTimeline,
  getCompletedStepCount,
  getOrderStatus,
} from './studyStatus';

function buildStudies(...statuses: StudyStatus[]): OrderStudySummary[] {
  return statuses.map((status, index) => ({
    studyId: `study-${index}`,
    name: 'Glucosa',
    status,
  }));
}

/** Gives the nth status the hour n. */
function buildStudyWithHistory(...statuses: StudyStatus[]) {
  const statusHistory = statuses.map((status, index) => ({
    status,
    changedAt: `2027-01-11T0${index}:00:00Z`,
  }));
  const {status, changedAt} = statusHistory[statusHistory.length - 1];
  return {status, statusHistory, updatedAt: changedAt};
}

describe('getOrderStatus', () => {
  it.each<[StudyStatus[], string]>([
    [['validated', 'delivered'], 'validated'],
    [['validated', 'cancelled'], 'validated'],
    [['in_process', 'sample_taken'], 'sample_taken'],
    [['validated', 'sample_rejected'], 'sample_rejected'],
    [['validated', 'withdrawn'], 'withdrawn'],
    [['cancelled', 'cancelled'], 'cancelled'],
  ])('sums up %j as %s', (statuses, expected) => {
    expect(getOrderStatus(buildStudies(...statuses)).kind).toBe(expected);
  });

  it('counts the ready studies among those not cancelled', () => {
    const studies = buildStudies('validated', 'in_process', 'cancelled');
    expect(getOrderStatus(studies)).toEqual({
      kind: 'partly_ready',
      readyCount: 1,
      studyCount: 2,
    });
  });

  it('labels a ready order with a correction', () => {
    const [study] = buildStudies('delivered');
    const corrected = {...study, correctedAt: '2027-01-11T15:00:00Z'};
    expect(getOrderStatus([corrected]).kind).toBe('corrected');
  });
});

describe('getCompletedStepCount', () => {
  it('follows the slowest pending study', () => {
    const studies = buildStudies('validated', 'in_process', 'sample_taken');
    expect(getCompletedStepCount(studies)).toBe(2);
  });

  it('is 0 when no study is pending', () => {
    expect(getCompletedStepCount(buildStudies('validated', 'cancelled'))).toBe(
      0,
    );
  });
});

describe('buildTimeline', () => {
  it('marks the steps before, at and after the status', () => {
    const study = buildStudyWithHistory(
      'registered',
      'sample_taken',
      'in_process',
    );
    expect(buildTimeline(study).map(step => step.state)).toEqual([
      'done',
      'done',
      'current',
      'pending',
      'pending',
    ]);
  });

  it('completes a skipped step without inventing its time', () => {
    const study = buildStudyWithHistory('registered', 'validated');
    expect(buildTimeline(study)[1]).toEqual({
      status: 'sample_taken',
      state: 'done',
    });
  });

  it('ends at the interruption', () => {
    const study = buildStudyWithHistory(
      'registered',
      'sample_taken',
      'sample_rejected',
    );
    expect(buildTimeline(study).map(step => step.status)).toEqual([
      'registered',
      'sample_taken',
      'sample_rejected',
    ]);
  });

  it('restarts from the new sample after a rejection', () => {
    const study = buildStudyWithHistory(
      'registered',
      'sample_taken',
      'in_process',
      'sample_rejected',
      'sample_taken',
    );
    expect(buildTimeline(study).slice(1, 3)).toEqual([
      {
        status: 'sample_taken',
        state: 'current',
        changedAt: '2027-01-11T04:00:00Z',
      },
      {status: 'in_process', state: 'pending'},
    ]);
  });
});
