// Making an Intl formatter costs about a hundred times more than using one.
const dateFormatters = new Map<string, Intl.DateTimeFormat>();
const numberFormatters = new Map<string, Intl.NumberFormat>();

export function dateFormatter(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const key = locale + JSON.stringify(options);
  const formatter = dateFormatters.get(key) ?? new Intl.DateTimeFormat(locale, options);
  dateFormatters.set(key, formatter);
  return formatter;
}

export function numberFormatter(locale: string): Intl.NumberFormat {
  const formatter = numberFormatters.get(locale) ?? new Intl.NumberFormat(locale);
  numberFormatters.set(locale, formatter);
  return formatter;
}

/** Enough for every number and date in the widgets' two years. */
const MOST_REMEMBERED = 4000;
const formatted = new Map<string, string>();

/** On a phone each Intl call crosses into native code, so recent results are kept by `key`. */
export function formatOnce(key: string, format: () => string): string {
  let text = formatted.get(key);
  if (text === undefined) {
    if (formatted.size >= MOST_REMEMBERED) formatted.clear();
    formatted.set(key, (text = format()));
  }
  return text;
}
