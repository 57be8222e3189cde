export interface MoneyFormat {
  symbol: string;
  decimalCount: number;
  /** "$180" or "$85.50". */
  format(amount: number): string;
}

/** Constructing an `Intl` formatter is slow on Hermes: call this once per currency, not per row. */
export function createMoneyFormat(languageTag: string, currency: string): MoneyFormat {
  const exact = new Intl.NumberFormat(languageTag, { style: 'currency', currency });
  const whole = new Intl.NumberFormat(languageTag, {
    style: 'currency',
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  return {
    symbol: whole.format(0).replace(/[\d\s]/g, ''),
    decimalCount: exact.resolvedOptions().maximumFractionDigits ?? 2,
    format: (amount) => (Number.isInteger(amount) ? whole : exact).format(amount),
  };
}
