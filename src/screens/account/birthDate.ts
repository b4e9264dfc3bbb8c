import {isCalendarDate} from '../../utils/dateInput';

export const MIN_BIRTH_DATE = '1900-01-01';

export type BirthDateError = 'missing' | 'invalid' | 'future' | 'tooEarly';

/** Checks a `DateField` value against `today`, which is `YYYY-MM-DD`. */
export function findBirthDateError(
  value: string,
  today: string,
): BirthDateError | undefined {
  if (value.trim() === '') {
    return 'missing';
  }
  if (!isCalendarDate(value)) {
    return 'invalid';
  }
  if (value > today) {
    return 'future';
  }
  return value < MIN_BIRTH_DATE ? 'tooEarly' : undefined;
}

/** Returns the completed years between two `YYYY-MM-DD` dates. */
export function getAge(birthDate: string, today: string): number {
  const yearCount = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const isBirthdayPending = today.slice(5) < birthDate.slice(5);
  return isBirthdayPending ? yearCount - 1 : yearCount;
}
