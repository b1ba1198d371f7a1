import type { ReactNode } from "react";

import { useTranslate } from "@/hooks/useTranslate";
import { type Message, msg } from "@/locales";
import type { Gaps } from "@/store/backup/exportBackup";

import { Banner } from "../ui";

/** Shows nothing after an export that is whole. */
export function GapsBanner(gaps: Gaps): ReactNode {
  const t = useTranslate();
  if (gaps.files === 0 && !gaps.someNotes) return null;
  return (
    <Banner
      kind="warning"
      title={t(describeGaps(gaps))}
      message={t(
        "It holds all that this phone could read. Let your cloud sync, then export again.",
      )}
    />
  );
}

function describeGaps({ files: count, someNotes }: Gaps): Message {
  if (count === 0) return msg("Your backup lacks some notes");
  return msg(
    someNotes
      ? "Your backup lacks {count, plural, one {# picture} other {# pictures}} and some notes"
      : "Your backup lacks {count, plural, one {# picture} other {# pictures}}",
    { count },
  );
}
