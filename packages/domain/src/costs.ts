import { groupBy } from './collections';
import { roundToDecimals } from './numbers';
import type { EventType } from './records';

/** The costs of one horse and one type in one month (1 to 12). */
export interface CostCell {
  horseId: string;
  type: EventType;
  month: number;
  amount: number;
}

/** Rounds away the error of binary fractions. No currency has more than three decimals. */
export function sumAmounts(cells: Pick<CostCell, 'amount'>[]): number {
  return roundToDecimals(
    cells.reduce((sum, cell) => sum + cell.amount, 0),
    3,
  );
}

/** The total for each value of `dimension`, largest first. */
export function sumCostsBy<Dimension extends 'horseId' | 'type' | 'month'>(
  cells: CostCell[],
  dimension: Dimension,
): { key: CostCell[Dimension]; amount: number }[] {
  return [...groupBy(cells, (cell) => cell[dimension])]
    .map(([key, group]) => ({ key, amount: sumAmounts(group) }))
    .sort((first, second) => second.amount - first.amount);
}
