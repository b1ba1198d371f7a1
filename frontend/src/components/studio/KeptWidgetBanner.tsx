import isEqual from "fast-deep-equal";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui";
import { DEFAULT_WIDGET } from "@/domain/records/read";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectWidgetConfig } from "@/store/records/selectors";

/** For a couple whose Plus has ended. */
export function KeptWidgetBanner(): ReactNode {
  const t = useTranslate();
  if (isEqual(useAppSelector(selectWidgetConfig), DEFAULT_WIDGET)) return null;
  return (
    <Banner
      kind="info"
      icon="heart"
      title={t("Your design is kept")}
      message={t("It comes back with Plus, just as you left it.")}
    />
  );
}
