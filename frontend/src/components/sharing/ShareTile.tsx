import { router } from "expo-router";
import type { ReactNode } from "react";

import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectInvite, selectJoining, selectPartner } from "@/store/sharing/selectors";

import { Tile } from "../ui";

export function ShareTile(): ReactNode {
  const t = useTranslate();
  const words = useWords();
  return (
    <Tile
      eyebrow={t("Share|tile: sharing with the partner, at most 10 letters")}
      icon="pair"
      {...words}
      onPress={() => router.push("/share")}
    />
  );
}

function useWords(): { title: string; detail: string } {
  const t = useTranslate();
  const partner = useAppSelector(selectPartner);
  const joining = useAppSelector(selectJoining);
  const invite = useAppSelector(selectInvite);
  if (partner) {
    return {
      title: t("You and {name}", { name: partner.nickname }),
      detail: t("Sharing one counter"),
    };
  }
  if (joining) {
    return {
      title: t("Joining {name}|a narrow tile: no word over 11 letters", {
        name: joining.preview.nickname,
      }),
      detail: t("Not finished yet"),
    };
  }
  if (invite)
    return {
      title: t("Your invite is open|a narrow tile: no word over 11 letters"),
      detail: t("Waiting for your partner"),
    };
  return {
    title: t("Invite your partner|a narrow tile: no word over 11 letters"),
    detail: t("One counter, two phones"),
  };
}
