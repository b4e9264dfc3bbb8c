import type {OrderSummary} from '../../api/types.generated';
import {formatDate, type DateInput} from '../../utils/dates';

/** An order, or the year of the orders that follow it. */
export type OrderListItem = OrderSummary | string;

/** Puts a heading before each year but the current one. `orders` is newest first. */
export function insertYearHeadings(
  orders: OrderSummary[],
  now: DateInput,
): OrderListItem[] {
  const items: OrderListItem[] = [];
  let previousYear = formatDate(now, 'year', 'es');
  for (const order of orders) {
    const year = formatDate(order.date, 'year', 'es', order.timeZone);
    // Branches in two time zones can alternate years around New Year's Eve.
    if (year < previousYear) {
      items.push(year);
      previousYear = year;
    }
    items.push(order);
  }
  return items;
}
