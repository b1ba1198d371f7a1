import type { ReactNode } from "react";

import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectHasPlus } from "@/store/plus/selectors";

import { Banner } from "../ui";

interface Props {
  count: number;
  limit: number;
}

/** An album outgrows its limit when Plus ends, or when photos from two places come together. */
export function OverLimitBanner({ count, limit }: Props): ReactNode {
  const t = useTranslate();
  return useAppSelector(selectHasPlus) ? (
    <Banner
      icon="photo"
      title={t("Together you added {count, plural, one {# photo} other {# photos}}", { count })}
      message={t(
        "All are saved, but your widget uses {limit, number}. Delete {extra, number}, or move your favourites earlier.|photos",
        { limit, extra: count - limit },
      )}
    />
  ) : (
    <Banner
      icon="lock"
      title={t("One photo shows without Plus")}
      message={t("Tap the one you want to show. The others stay saved, and come back with Plus.")}
    />
  );
}
