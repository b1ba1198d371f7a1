import type { ComponentProps } from "react";

import { AWAITING_APPROVAL } from "@/domain/plus/words";
import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/hooks/useStore";
import { selectHasPlus, selectIsAwaitingApproval } from "@/store/plus/selectors";

import type { Banner } from "../ui";
import { usePlusWords } from "./usePlusWords";

const NO_STORE = {
  title: "Plus can't be bought on this phone",
  message: "Your counter, photo widget, reminders and text notes are free, and stay free.",
};

/** Says why there is no need, or no way, to buy. */
export function usePaywallBanner(): ComponentProps<typeof Banner> | null {
  const { billing } = useServices();
  const isAwaitingApproval = useAppSelector(selectIsAwaitingApproval);
  const hasPlus = useAppSelector(selectHasPlus);
  const words = usePlusWords();

  if (isAwaitingApproval) return { icon: "clock", ...AWAITING_APPROVAL };
  if (words && hasPlus) return { kind: "success", icon: "heart", ...words };
  if (words) return { kind: "warning", icon: "clock", ...words };
  return billing.canSell ? null : NO_STORE;
}
