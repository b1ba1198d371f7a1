import { Redirect, router } from "expo-router";
import type { ReactNode } from "react";

import { useTranslate } from "@/hooks/useTranslate";

import { ExcerptList } from "./ExcerptList";
import { Button, Screen } from "../../ui";
import { useNoteParam } from "../useNote";

/** The thread at one note. It is a screen of its own, so that going back finds the search as it was. */
export function ExcerptScreen(): ReactNode {
  const t = useTranslate();
  const target = useNoteParam();
  if (!target) return <Redirect href="/notes" />;

  const latest = (
    <Button
      compact
      variant="quiet"
      label={t("Go to latest|the newest notes, at most 14 letters")}
      onPress={() => router.dismissTo("/notes")}
    />
  );
  return (
    <Screen title={t("Notes")} exit="back" action={latest} scroll={false}>
      <ExcerptList key={target.id} target={target} />
    </Screen>
  );
}
