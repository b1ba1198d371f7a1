import { offeredLabel } from "@/domain/label";
import { translator } from "@/locales";

/** The line under a label, which may already say "since". */
export function sinceLine(label: string, date: string, locale: string): string {
  const t = translator(locale);
  const since = t("since|the word alone, as it begins or ends a label such as “Since that night”");
  const saysSince = new RegExp(`^${since}(?![a-z])|${since}$`, "i").test(label);
  return saysSince || offeredLabel(label) === "met" ? date : t("Since {date}", { date });
}
