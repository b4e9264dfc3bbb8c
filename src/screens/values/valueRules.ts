import type {ResultValue, ValueFlag} from '../../api/types.generated';

export type Severity = 'critical' | 'outOfRange' | 'inRange' | 'unknown';

const SEVERITY_BY_FLAG: Record<ValueFlag, Severity> = {
  critical_low: 'critical',
  critical_high: 'critical',
  low: 'outOfRange',
  high: 'outOfRange',
  abnormal: 'outOfRange',
  normal: 'inRange',
};
const SORT_RANKS: Record<Severity, number> = {
  critical: 0,
  outOfRange: 1,
  inRange: 2,
  unknown: 2,
};

export function getSeverity({flag}: ResultValue): Severity {
  return flag ? SEVERITY_BY_FLAG[flag] : 'unknown';
}

/** Puts critical values first, then those out of range, and otherwise keeps the lab's order. */
export function sortBySeverity(values: ResultValue[]): ResultValue[] {
  return [0, 1, 2].flatMap(rank =>
    values.filter(value => SORT_RANKS[getSeverity(value)] === rank),
  );
}

export function countBySeverity(values: ResultValue[]) {
  const counts = {critical: 0, outOfRange: 0, inRange: 0, unknown: 0};
  for (const value of values) {
    counts[getSeverity(value)] += 1;
  }
  return counts;
}

export function appendUnit(text: string, unit?: string): string {
  return unit ? `${text} ${unit}` : text;
}

/** A bound such as ">1000" has no exact number, so nothing is plotted or subtracted for it. */
export function getExactNumber(value: ResultValue): number | undefined {
  return value.isInexact ? undefined : value.numericValue;
}

function countDecimals(number: number): number {
  return String(number).split('.')[1]?.length ?? 0;
}

/** Returns `latest` minus `previous`, without floating-point noise, when both are exact. */
export function getDifference(latest: ResultValue, previous: ResultValue) {
  const latestNumber = getExactNumber(latest);
  const previousNumber = getExactNumber(previous);
  if (latestNumber === undefined || previousNumber === undefined) {
    return undefined;
  }
  const decimalCount = Math.max(
    countDecimals(latestNumber),
    countDecimals(previousNumber),
  );
  return Number((latestNumber - previousNumber).toFixed(decimalCount));
}
