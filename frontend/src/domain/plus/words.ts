import { dayAt, formatDay, type TimeZone } from "../calendar";
import type { Entitlement } from "./entitlement";
import type { Plan } from "../records/model";

export const PLAN_TITLES: Record<Plan, string> = {
  monthly: "Monthly",
  yearly: "Yearly",
  lifetime: "Lifetime",
};

export function describeEntitlement(
  { source, plan, expiresAt, willRenew }: Entitlement,
  locale: string,
  timeZone: TimeZone,
): { title: string; detail: string } {
  const title = source === "partner" ? "Plus is shared by your partner" : "You have Plus";
  const future =
    expiresAt === null
      ? "nothing more to pay"
      : `${willRenew ? "renews" : "ends"} on ${formatDay(dayAt(expiresAt, timeZone), locale)}`;
  return { title, detail: `${PLAN_TITLES[plan]} plan, ${future}` };
}
