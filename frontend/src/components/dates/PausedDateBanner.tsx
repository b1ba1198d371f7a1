import type { ReactNode } from "react";

import { Banner } from "@/components/ui";
import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { selectActiveDates } from "@/store/plus/selectors";
import { editCounter } from "@/store/records/thunks";

interface Props {
  id: string;
}

/** Offers to make a date that is over the free limit the active one. */
export function PausedDateBanner({ id }: Props): ReactNode {
  const { busy, run } = useCommand();
  const active = useAppSelector(selectActiveDates);
  if (!active[0] || active.some((date) => date.id === id)) return null;

  const activate = (): void =>
    run(editCounter({ activeDateId: id }), "That date wasn't made active. Try again.");

  return (
    <Banner
      icon="lock"
      title="This date is paused"
      message={`Without Plus, only “${active[0].title}” reminds you. You can swap them at any time.`}
      action={{ label: "Make this one active", busy, onPress: activate }}
    />
  );
}
