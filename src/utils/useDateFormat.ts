import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {useLanguage} from '../i18n';
import {
  formatDate,
  getDayOffset,
  toCalendarDate,
  type DateInput,
  type DateStyle,
} from './dates';

const RELATIVE_DAYS = new Map<number, 'yesterday' | 'today' | 'tomorrow'>([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

/** Returns date formatters for the app's language. `timeZone` is an IANA name. */
export function useDateFormat() {
  const {t} = useTranslation();
  const language = useLanguage();
  return useMemo(
    () => ({
      formatDate: (value: DateInput, style: DateStyle, timeZone?: string) =>
        formatDate(value, style, language, timeZone),

      /**
       * Returns "ayer", "hoy" or "mañana", or else the date in `style`. Around midnight, when
       * `timeZone` and the phone are on different days, those words would name the wrong one.
       */
      formatRelativeDay(value: DateInput, style: DateStyle, timeZone?: string) {
        const now = Date.now();
        const relativeDay = RELATIVE_DAYS.get(
          getDayOffset(value, now, timeZone),
        );
        const isSameDay = toCalendarDate(now, timeZone) === toCalendarDate(now);
        return relativeDay && isSameDay
          ? t(`common.${relativeDay}`)
          : formatDate(value, style, language, timeZone);
      },
    }),
    [language, t],
  );
}
