import {
  describeEntitlement,
  describeUnconfirmedRenewal,
  type PlusWords,
} from "@/domain/plus/words";
import { useAppSelector } from "@/hooks/useStore";
import { selectLocale, selectNow, selectTimeZone } from "@/store/phone/slice";
import { selectEntitlement, selectPartnerRenewalDue } from "@/store/plus/selectors";

/** The plan that covers this person, or that may still. Null if there is neither. */
export function usePlusWords(): PlusWords | null {
  const held = useAppSelector(selectEntitlement);
  const renewalDue = useAppSelector(selectPartnerRenewalDue);
  const reader = {
    now: useAppSelector(selectNow),
    locale: useAppSelector(selectLocale),
    timeZone: useAppSelector(selectTimeZone),
  };
  if (held) return describeEntitlement(held, reader);
  return renewalDue === null ? null : describeUnconfirmedRenewal(renewalDue, reader);
}
