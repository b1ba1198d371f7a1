import { type ReactNode, useState } from "react";

import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import {
  confirmSamePartner,
  denySamePartner,
  selectAsksAboutEarlierThread,
} from "@/store/notes/earlierThread";
import { selectPartnerName } from "@/store/notes/selectors";

import { Banner, ChoiceSheet } from "../ui";

const FAILURE = "That couldn't be saved. Try again.";

export function EarlierThreadBanner(): ReactNode {
  const isAsked = useAppSelector(selectAsksAboutEarlierThread);
  const name = useAppSelector(selectPartnerName);
  const [asking, setAsking] = useState(false);
  const { busy, run } = useCommand();
  if (!isAsked) return null;

  return (
    <>
      <Banner
        icon="note"
        title="You two may have shared before"
        message="Your earlier notes can come back to both phones."
        action={{ label: "Bring your notes back", busy, onPress: () => setAsking(true) }}
      />
      <ChoiceSheet
        visible={asking}
        title={`Is ${name} the one you wrote to before?`}
        message="Once you have both said yes, each phone gets every note that the other kept. Until then, none leaves this phone."
        choices={[
          {
            label: `Yes, it's ${name}`,
            variant: "filled",
            onPress: () => run(confirmSamePartner(), FAILURE),
          },
          { label: "No, someone else", onPress: () => run(denySamePartner(), FAILURE) },
        ]}
        cancelLabel="Decide later"
        onClose={() => setAsking(false)}
      />
    </>
  );
}
