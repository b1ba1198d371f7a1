import { router } from "expo-router";
import type { ReactNode } from "react";
import { shallowEqual } from "react-redux";

import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectInvite, selectJoining, selectPartner } from "@/store/sharing/selectors";
import type { State } from "@/store/types";

import { Tile } from "../ui";

export function ShareTile(): ReactNode {
  const t = useTranslate();
  const words = useAppSelector(selectWords, shallowEqual);
  return <Tile eyebrow={t("Share")} icon="pair" {...words} onPress={() => router.push("/share")} />;
}

function selectWords(state: State): { title: string; detail: string } {
  const partner = selectPartner(state);
  const joining = selectJoining(state);
  if (partner) return { title: `You and ${partner.nickname}`, detail: "Sharing one counter" };
  if (joining) return { title: `Joining ${joining.preview.nickname}`, detail: "Not finished yet" };
  if (selectInvite(state))
    return { title: "Your invite is open", detail: "Waiting for your partner" };
  return { title: "Invite your partner", detail: "One counter, two phones" };
}
