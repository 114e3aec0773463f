/** A quantity as a whole number of thousandths, so that no sum leaves a rounding crumb. */
export type Thousandths = number;

export const ONE: Thousandths = 1000;
export const MAX_QUANTITY: Thousandths = 9_999_999_999;

export function toDecimal(quantity: Thousandths): number {
  return quantity / ONE;
}

export function toThousandths(decimal: number): Thousandths {
  return Math.round(decimal * ONE);
}
