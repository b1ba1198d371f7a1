import { useState } from "react";

import { type CardPhoto, distinctPhotos } from "@/domain/cards/card";
import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { msg } from "@/locales";
import { selectCardPhotos, selectKeptCard } from "@/store/cards/selectors";
import { type CardChoices, keepCard } from "@/store/cards/thunks";

import type { Touches } from "./PersonaliseSheet";

interface KeptTouches {
  touches: Touches;
  /** All that can be chosen, the card's own first. */
  photos: CardPhoto[];
  busy: boolean;
  apply: (touches: Touches, onDone: () => void) => void;
}

/** A card's photo, line and note. They are saved with its record, but for a photo from the library. */
export function useTouches(card: CardChoices, ownPhotos: readonly CardPhoto[]): KeptTouches {
  const kept = useAppSelector((state) => selectKeptCard(state, card.milestoneKey));
  const photos = distinctPhotos([...ownPhotos, ...useAppSelector(selectCardPhotos)]);
  const [fromLibrary, setFromLibrary] = useState<Record<string, CardPhoto>>({});
  const { busy, run } = useCommand();
  const photo =
    fromLibrary[card.milestoneKey] ??
    photos.find(({ id }) => id === kept?.photoId) ??
    photos[0] ??
    null;

  function apply({ photo: chosen, ...words }: Touches, onDone: () => void): void {
    const photoId = chosen && !chosen.uri ? chosen.id : null;
    run(
      keepCard({ ...card, ...words, photoId }),
      msg("Your card wasn't updated. Try again."),
      () => {
        setFromLibrary(chosen?.uri ? { [card.milestoneKey]: chosen } : {});
        onDone();
      },
    );
  }

  return {
    touches: { photo, line: kept?.line ?? "", noteId: kept?.noteId ?? null },
    photos,
    busy,
    apply,
  };
}
