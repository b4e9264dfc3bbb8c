import type {TFunction} from 'i18next';

import type {ResultValue} from '../../api/types.generated';
import {appendUnit} from './valueRules';

/** Returns the sentence that a screen reader speaks for `value`, starting with `subject`. */
export function describeValue(
  t: TFunction,
  subject: string,
  value: ResultValue,
) {
  return [
    subject,
    appendUnit(value.valueText, value.unit),
    value.flag && t(`values.flags.${value.flag}`),
    value.referenceRange &&
      t('values.reference', {range: value.referenceRange}),
  ]
    .filter(Boolean)
    .join(', ');
}
