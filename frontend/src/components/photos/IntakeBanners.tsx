import type { ReactNode } from "react";

import { formatAmount } from "@/domain/calendar";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectLocale } from "@/store/phone/slice";
import { selectAllowance } from "@/store/plus/selectors";

import { Banner } from "../ui";
import { PhotoAccessBanner } from "./PhotoAccessBanner";
import type { PhotoIntake } from "./usePhotoIntake";

type Props = Pick<PhotoIntake, "denied" | "report">;

/** Says why a picked photo didn't come in. */
export function IntakeBanners({ denied, report }: Props): ReactNode {
  const t = useTranslate();
  const locale = useAppSelector(selectLocale);
  const limit = useAppSelector(selectAllowance).photos;
  if (denied) return <PhotoAccessBanner />;
  if (!report) return null;

  const { unreadable, leftOut } = report;
  const names = unreadable.map(({ fileName }) => fileName ?? t("One file")).join(", ");
  return (
    <>
      {unreadable.length > 0 && (
        <Banner
          kind="error"
          title={`${formatAmount(unreadable.length, "file", locale)} couldn't be read`}
          message={`${names} may be damaged, or not a photo. Your other photos are kept.`}
        />
      )}
      {leftOut > 0 && (
        <Banner
          kind="warning"
          title={`${formatAmount(leftOut, "photo", locale)} didn't fit`}
          message={`There is room for ${formatAmount(limit, "photo", locale)}. Delete one to add another.`}
        />
      )}
    </>
  );
}
