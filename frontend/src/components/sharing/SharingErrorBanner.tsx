import { router } from "expo-router";
import type { ReactNode } from "react";

import type { SharingError } from "@/domain/sharing/SharingError";
import { useCommand } from "@/hooks/useCommand";
import { useServices } from "@/hooks/useServices";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { turnOnCloud } from "@/store/lifecycle/restore";
import { openPhoneSettings } from "@/store/phone/openPhoneSettings";
import { selectSyncOutcome } from "@/store/sync/slice";

import { type Action, Banner } from "../ui";

interface Props {
  refusal: SharingError | null;
  kind?: "error" | "warning";
}

export function SharingErrorBanner({ refusal, kind = "error" }: Props): ReactNode {
  const t = useTranslate();
  const { cloud } = useServices();
  const dispatch = useAppDispatch();
  const { status } = useAppSelector(selectSyncOutcome);
  const { busy, run } = useCommand();
  if (!refusal || (refusal.reason === "cloud_off" && status === "synced")) return null;

  const remedies: Partial<Record<SharingError["reason"], Action>> = {
    camera_denied: { label: t("Open settings"), onPress: () => dispatch(openPhoneSettings()) },
    cloud_off: {
      label: t("Turn on {cloud}", { cloud: cloud.name }),
      busy,
      onPress: () =>
        run(turnOnCloud(), msg("Couldn't turn on {cloud}. Try again.", { cloud: cloud.name })),
    },
    already_sharing: { label: t("Open sharing"), onPress: () => router.dismissTo("/share") },
  };
  const { title, advice, reason } = refusal;
  return <Banner kind={kind} title={t(title)} message={t(advice)} action={remedies[reason]} />;
}
