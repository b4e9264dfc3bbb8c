import type {Order, OrderStudy} from '../../api/types.generated';
import {toCalendarDate} from '../../utils/dates';
import {getFirstName} from '../../utils/text';

/** Names a study's files by person, date and study: "Ana 2027-01-11 Glucosa". */
export function buildResultBaseName(order: Order, study: OrderStudy): string {
  return [
    getFirstName(order.personName),
    toCalendarDate(order.date, order.timeZone),
    study.name,
  ].join(' ');
}
