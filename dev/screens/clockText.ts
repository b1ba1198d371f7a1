import type { PretendPhone } from "../phone/PretendPhone";

function clockText(phone: PretendPhone, parts: Intl.DateTimeFormatOptions): string {
  const { locale, timeZone } = phone.inspect();
  return new Intl.DateTimeFormat(locale, { ...parts, timeZone }).format(phone.now());
}

export function timeText(phone: PretendPhone): string {
  return clockText(phone, { hour: "numeric", minute: "2-digit", hourCycle: "h23" });
}

export function dateText(phone: PretendPhone): string {
  return clockText(phone, { weekday: "long", day: "numeric", month: "long" });
}
