import type { Order } from './api';
import type { LocalDate } from './time';

/** A snapshot from before midnight still holds an order that ended yesterday. */
export function excludeEndedOrders(orders: Order[], date: LocalDate): Order[] {
  return orders.filter(({ endDate }) => endDate === null || endDate >= date);
}
