import { type ReactNode, useState } from "react";

import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import {
  confirmSamePartner,
  denySamePartner,
  selectAsksAboutEarlierThread,
} from "@/store/notes/earlierThread";
import { selectPartnerName } from "@/store/notes/selectors";

import { Banner, ChoiceSheet } from "../ui";

const FAILURE = msg("That couldn't be saved. Try again.");

export function EarlierThreadBanner(): ReactNode {
  const t = useTranslate();
  const isAsked = useAppSelector(selectAsksAboutEarlierThread);
  const name = useAppSelector(selectPartnerName);
  const [asking, setAsking] = useState(false);
  const { busy, run } = useCommand();
  if (!isAsked) return null;

  return (
    <>
      <Banner
        icon="note"
        title={t("You two may have shared before")}
        message={t("Your earlier notes can come back to both phones.")}
        action={{ label: t("Bring your notes back"), busy, onPress: () => setAsking(true) }}
      />
      <ChoiceSheet
        visible={asking}
        title={t("Is {name} the one you wrote to before?", { name })}
        message={t(
          "Once you have both said yes, each phone gets every note that the other kept. Until then, none leaves this phone.",
        )}
        choices={[
          {
            label: t("Yes, it's {name}", { name }),
            variant: "filled",
            onPress: () => run(confirmSamePartner(), FAILURE),
          },
          { label: t("No, someone else"), onPress: () => run(denySamePartner(), FAILURE) },
        ]}
        cancelLabel={t("Decide later")}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
