import type {ResultValue} from '../../api/types.generated';
import {getSeverity} from './valueRules';

/** Positions are fractions of the bar's width. */
export interface RangeBarLayout {
  bandStart: number;
  bandEnd: number;
  /** Absent when the value is a bound that may lie on either side of the band. */
  marker?: number;
  labels: {position: number; text: string}[];
}

// The band has the same position in every row, so that rows can be compared at a glance.
const LOW_POSITION = 0.25;
const HIGH_POSITION = 0.65;
const MARKER_INSET = 0.03;
const OUTSIDE_GAP = 0.02;

export function layOutRangeBar(value: ResultValue): RangeBarLayout | undefined {
  const {numericValue, rangeLow, rangeHigh, referenceRange = ''} = value;
  const limit = rangeLow ?? rangeHigh;
  if (numericValue === undefined || !limit) {
    return undefined;
  }

  const bandStart = rangeLow ? LOW_POSITION : 0;
  const bandEnd = rangeHigh ? HIGH_POSITION : 1;
  const limitPosition = rangeLow ? LOW_POSITION : HIGH_POSITION;
  // With one limit, the bar starts at zero.
  const unitsPerBar =
    rangeLow && rangeHigh
      ? (rangeHigh.value - rangeLow.value) / (HIGH_POSITION - LOW_POSITION)
      : Math.abs(limit.value) / limitPosition;
  let marker =
    limitPosition + (numericValue - limit.value) / (unitsPerBar || 1);
  if (getSeverity(value) !== 'inRange') {
    // A value at or just past a limit would otherwise look as if it were inside.
    if (marker >= bandEnd - Number.EPSILON) {
      marker += OUTSIDE_GAP;
    } else if (marker <= bandStart) {
      marker -= OUTSIDE_GAP;
    }
  }

  return {
    bandStart,
    bandEnd,
    marker:
      value.isInexact && !value.flag
        ? undefined
        : Math.min(Math.max(marker, MARKER_INSET), 1 - MARKER_INSET),
    labels:
      rangeLow && rangeHigh
        ? [
            {position: LOW_POSITION, text: rangeLow.text},
            {position: HIGH_POSITION, text: rangeHigh.text},
          ]
        : [{position: limitPosition, text: referenceRange}],
  };
}
