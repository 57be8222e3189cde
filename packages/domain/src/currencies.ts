/** By ISO 4217 code, in the order of their names. Hermes has no `Intl.DisplayNames`. */
const CURRENCY_NAMES: Record<string, string> = {
  ARS: 'Argentine peso',
  AUD: 'Australian dollar',
  BRL: 'Brazilian real',
  GBP: 'British pound',
  CAD: 'Canadian dollar',
  CLP: 'Chilean peso',
  CNY: 'Chinese yuan',
  COP: 'Colombian peso',
  CZK: 'Czech koruna',
  DKK: 'Danish krone',
  EUR: 'Euro',
  HKD: 'Hong Kong dollar',
  HUF: 'Hungarian forint',
  ISK: 'Icelandic króna',
  INR: 'Indian rupee',
  ILS: 'Israeli shekel',
  JPY: 'Japanese yen',
  MXN: 'Mexican peso',
  NZD: 'New Zealand dollar',
  NOK: 'Norwegian krone',
  PLN: 'Polish złoty',
  QAR: 'Qatari riyal',
  RON: 'Romanian leu',
  SAR: 'Saudi riyal',
  SGD: 'Singapore dollar',
  ZAR: 'South African rand',
  KRW: 'South Korean won',
  SEK: 'Swedish krona',
  CHF: 'Swiss franc',
  TRY: 'Turkish lira',
  AED: 'UAE dirham',
  USD: 'US dollar',
};

/** The currencies to choose from. `preferredCodes` come first, and are offered even if they have no name here. */
export function listCurrencies(preferredCodes: string[]): { code: string; label: string }[] {
  return [...new Set([...preferredCodes, ...Object.keys(CURRENCY_NAMES)])].map((code) => ({
    code,
    label: code in CURRENCY_NAMES ? `${CURRENCY_NAMES[code]} (${code})` : code,
  }));
}
