// Making an Intl formatter costs about a hundred times more than using one.
const dateFormatters = new Map<string, Intl.DateTimeFormat>();
const numberFormatters = new Map<string, Intl.NumberFormat>();

/** In the locale's language but always Gregorian, so that both partners read the same date. */
export function dateFormatter(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const key = locale + JSON.stringify(options);
  const formatter = dateFormatters.get(key) ?? new Intl.DateTimeFormat(gregorian(locale), options);
  dateFormatters.set(key, formatter);
  return formatter;
}

/**
 * Names the calendar in the locale's own tag, in place of any other. Hermes on an iPhone hands the
 * `calendar` option straight to `NSCalendar`, which doesn't know the name "gregory".
 */
function gregorian(locale: string): string {
  return locale.replace(/-ca(-\w{3,})+/, "").replace(/-u\b|(?=-x-)|$/, "-u-ca-gregory");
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
