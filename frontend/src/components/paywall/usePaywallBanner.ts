import type { ComponentProps } from "react";

import { AWAITING_APPROVAL, type PlusWords } from "@/domain/plus/words";
import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { selectHasPlus, selectIsAwaitingApproval } from "@/store/plus/selectors";

import type { Banner } from "../ui";
import { usePlusWords } from "./usePlusWords";

type BannerProps = ComponentProps<typeof Banner>;

const NO_STORE: PlusWords = {
  title: msg("Plus can't be bought on this phone"),
  message: msg("Your counter, photo widget, reminders and text notes are free, and stay free."),
};

/** Says why there is no need, or no way, to buy. */
export function usePaywallBanner(): BannerProps | null {
  const t = useTranslate();
  const { billing } = useServices();
  const isAwaitingApproval = useAppSelector(selectIsAwaitingApproval);
  const hasPlus = useAppSelector(selectHasPlus);
  const words = usePlusWords();
  const saying = ({ title, message }: PlusWords): BannerProps => ({
    title: t(title),
    message: t(message),
  });

  if (isAwaitingApproval) return { icon: "clock", ...saying(AWAITING_APPROVAL) };
  if (words && hasPlus) return { kind: "success", icon: "heart", ...saying(words) };
  if (words) return { kind: "warning", icon: "clock", ...saying(words) };
  return billing.canSell ? null : saying(NO_STORE);
}
