import Decimal from 'big.js';

import type { ListItem } from '@/schemas/lists';

export interface Totals {
  listTotalCents: number;
  checkedTotalCents: number;
}

export function roundToCents(amount: number | Decimal): number {
  return new Decimal(amount).times(100).round(0, Decimal.roundHalfUp).toNumber();
}

/** Rounds half up in decimal arithmetic: 1.5 × 0.99 is 149 cents, where binary floats give 148. */
export function calculateLineTotalCents(quantity: number, unitPrice: number): number {
  // Each check sums the whole list, and most lines are exact in much faster integer arithmetic.
  const unitPriceCents = Math.round(unitPrice * 100);
  if (Number.isInteger(quantity) && unitPriceCents / 100 === unitPrice) {
    return unitPriceCents * quantity;
  }
  return roundToCents(new Decimal(unitPrice).times(quantity));
}

export function calculateTotals(
  items: Pick<ListItem, 'quantity' | 'unitPrice' | 'checked'>[],
): Totals {
  const totals = { listTotalCents: 0, checkedTotalCents: 0 };
  for (const { quantity, unitPrice, checked } of items) {
    if (unitPrice === null) continue;
    const lineTotalCents = calculateLineTotalCents(quantity, unitPrice);
    totals.listTotalCents += lineTotalCents;
    if (checked) totals.checkedTotalCents += lineTotalCents;
  }
  return totals;
}
