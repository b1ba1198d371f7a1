import type { ReactNode } from "react";

import { useAppDispatch } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { openPhoneSettings } from "@/store/phone/openPhoneSettings";

import { Banner } from "../ui";

interface Props {
  message?: string;
}

export function PhotoAccessBanner({ message }: Props): ReactNode {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  return (
    <Banner
      kind="warning"
      icon="photo"
      title={t("Photo access is off")}
      message={
        message ??
        t(
          "SinceWe sees only the photos you pick. Allow access in your phone's settings to add one.",
        )
      }
      action={{ label: t("Open settings"), onPress: () => dispatch(openPhoneSettings()) }}
    />
  );
}
