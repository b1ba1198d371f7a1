import type { ReactNode } from "react";

import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectAllowance } from "@/store/plus/selectors";

import { Banner } from "../ui";
import { PhotoAccessBanner } from "./PhotoAccessBanner";
import type { PhotoIntake } from "./usePhotoIntake";

type Props = Pick<PhotoIntake, "denied" | "report">;

/** Says why a picked photo didn't come in. */
export function IntakeBanners({ denied, report }: Props): ReactNode {
  const t = useTranslate();
  const limit = useAppSelector(selectAllowance).photos;
  if (denied) return <PhotoAccessBanner />;
  if (!report) return null;

  const { unreadable, leftOut } = report;
  const count = unreadable.length;
  const names = unreadable.flatMap(({ fileName }) => fileName ?? []).join(" · ");
  const cause = t(
    "{count, plural, one {It may be damaged, or not a photo.} other {They may be damaged, or not photos.}} Your other photos are kept.|files",
    { count },
  );
  return (
    <>
      {count > 0 && (
        <Banner
          kind="error"
          title={t(
            "{count, plural, one {# file couldn't be read} other {# files couldn't be read}}",
            { count },
          )}
          message={[names, cause].filter(Boolean).join("\n")}
        />
      )}
      {leftOut > 0 && (
        <Banner
          kind="warning"
          title={t("{count, plural, one {# photo didn't fit} other {# photos didn't fit}}", {
            count: leftOut,
          })}
          message={t(
            "There is room for {limit, plural, one {# photo} other {# photos}}. Delete one to add another.",
            { limit },
          )}
        />
      )}
    </>
  );
}
