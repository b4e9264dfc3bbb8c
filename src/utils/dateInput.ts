import {isExists} from 'date-fns/isExists';

import type {Language} from '../i18n';

const ISO_DATE = /^(\d{4})-(\d{2})-(\d{2})$/;
const NUMERIC_DATE = /^(\d{1,2})[\s./-]+(\d{1,2})[\s./-]+(\d{4})$/;

/** Reports whether `text` is an existing date in the form `YYYY-MM-DD`. */
export function isCalendarDate(text: string): boolean {
  const [, year, month, day] = (ISO_DATE.exec(text) ?? []).map(Number);
  return isExists(year, month - 1, day);
}

/** Adds the slashes that a numeric keypad lacks: "01031978" → "01/03/1978". */
export function insertDateSeparators(text: string): string {
  return text
    .replace(/^(\d{2})(\d+)$/, '$1/$2')
    .replace(/^(\d{1,2}\/\d{2})(\d+)$/, '$1/$2');
}

/** Reads a typed date, day first in Spanish and month first in English. */
export function parseDateInput(
  text: string,
  language: Language,
): string | undefined {
  const date = text.trim().replace(NUMERIC_DATE, (_, first, second, year) => {
    const [month, day] = language === 'es' ? [second, first] : [first, second];
    return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  });
  return isCalendarDate(date) ? date : undefined;
}
