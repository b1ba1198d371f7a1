import type { ReactNode } from "react";

import { IconButton } from "@/components/ui";
import { useCommand } from "@/hooks/useCommand";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { switchMilestone } from "@/store/dates/thunks";

interface Props {
  milestoneKey: string;
  title: string;
  on: boolean;
}

export function MilestoneBell({ milestoneKey, title, on }: Props): ReactNode {
  const t = useTranslate();
  const { run } = useCommand();

  return (
    <IconButton
      role="switch"
      aria-checked={on}
      label={t(
        "Remind me of {title}|the title is a name such as “100 days”, and can't be inflected",
        { title },
      )}
      icon={on ? "bell" : "bell-off"}
      variant="plain"
      tone={on ? "secondary" : "muted"}
      onPress={() =>
        run(switchMilestone(milestoneKey, !on), msg("That reminder wasn't changed. Try again."))
      }
    />
  );
}
