import type { Note } from "@/domain/notes/note";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectPartnerName } from "@/store/notes/selectors";
import { selectMemberId } from "@/store/records/selectors";
import { selectFormerPartner, selectPartnerId } from "@/store/sharing/selectors";

export function useAuthorName({ author }: Note): string {
  const t = useTranslate();
  return useAppSelector((state) => {
    if (author === selectMemberId(state)) return t("You|who wrote it");
    if (author === selectPartnerId(state)) return selectPartnerName(state);
    const former = selectFormerPartner(state);
    return (former?.id === author && former.nickname) || t("An earlier partner");
  });
}
