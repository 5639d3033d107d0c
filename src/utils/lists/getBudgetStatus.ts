import type { Formatters } from '@/utils/createFormatters';

import type { Totals } from './calculateTotals';

interface BudgetStatus {
  message: string;
  isExceeded: boolean;
  /** The part of the budget that the checked items use, from 0 to 1. */
  usedFraction: number;
}

export function getBudgetStatus(
  budgetCents: number,
  { checkedTotalCents, listTotalCents }: Totals,
  { formatCents }: Formatters,
): BudgetStatus {
  const budget = formatCents(budgetCents);
  const difference = formatCents(Math.abs(budgetCents - checkedTotalCents));
  if (checkedTotalCents > budgetCents) {
    return {
      message: `${difference} over your ${budget} budget`,
      isExceeded: true,
      usedFraction: 1,
    };
  }
  const excessCents = listTotalCents - budgetCents;
  const forecast =
    excessCents > 0 ? `, but the whole list is ${formatCents(excessCents)} over` : '';
  return {
    message: `${difference} left of your ${budget} budget${forecast}`,
    isExceeded: false,
    usedFraction: checkedTotalCents > 0 ? checkedTotalCents / budgetCents : 0,
  };
}
