import { type ReactNode, useState } from "react";

import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { selectParting } from "@/store/sharing/selectors";

import { Banner } from "../ui";
import { KeepingSheet } from "./KeepingSheet";

const LABELS = {
  keep: msg("Keep everything"),
  keep_quietly: msg("Keep it, with reminders off|your copy"),
  erase: msg("Erase your copy"),
  cancel: msg("Decide later"),
};

export function PartingBanner(): ReactNode {
  const t = useTranslate();
  const parting = useAppSelector(selectParting);
  const [asking, setAsking] = useState(false);
  const { busy, run } = useCommand();
  if (!parting) return null;
  return (
    <>
      <Banner
        icon="heart"
        title={t("{name} has stopped sharing", { name: parting.nickname })}
        message={t(
          "Your counter, photos and notes are all still here. There's no hurry to decide.",
        )}
        action={{ label: t("Choose what to keep"), busy, onPress: () => setAsking(true) }}
      />
      <KeepingSheet
        visible={asking}
        title={t("What would you like to keep?")}
        message={t("This copy is yours alone now. With reminders off, no milestone is announced.")}
        labels={LABELS}
        run={run}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
