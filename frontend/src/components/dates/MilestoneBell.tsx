import type { ReactNode } from "react";

import { IconButton } from "@/components/ui";
import { useCommand } from "@/hooks/useCommand";
import { msg } from "@/locales";
import { switchMilestone } from "@/store/dates/thunks";

interface Props {
  milestoneKey: string;
  title: string;
  on: boolean;
}

export function MilestoneBell({ milestoneKey, title, on }: Props): ReactNode {
  const { run } = useCommand();

  return (
    <IconButton
      role="switch"
      aria-checked={on}
      label={`Remind me of ${title}`}
      icon={on ? "bell" : "bell-off"}
      variant="plain"
      tone={on ? "secondary" : "muted"}
      onPress={() =>
        run(switchMilestone(milestoneKey, !on), msg("That reminder wasn't changed. Try again."))
      }
    />
  );
}
