import { describeEntitlement } from "@/domain/plus/words";
import { useAppSelector } from "@/hooks/useStore";
import { selectLocale, selectTimeZone } from "@/store/phone/slice";
import { selectEntitlement } from "@/store/plus/selectors";

/** Null without Plus. */
export function useEntitlementWords(): ReturnType<typeof describeEntitlement> | null {
  const entitlement = useAppSelector(selectEntitlement);
  const locale = useAppSelector(selectLocale);
  const timeZone = useAppSelector(selectTimeZone);
  return entitlement && describeEntitlement(entitlement, locale, timeZone);
}
