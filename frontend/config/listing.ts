import { PAGES } from "@sincewe/protocol/http";
import type { Language } from "@sincewe/protocol/language";

import { translator } from "./locales";

export interface Listing {
  appStore: Record<"name" | "subtitle" | "keywords" | "description", string>;
  googlePlay: Record<"name" | "shortDescription" | "description", string>;
}

/** Google Play's leaves out what Android lacks: Plus, the Lock Screen and StandBy. */
export function listing(language: Language, serverUrl: string): Listing {
  const t = translator(language);
  const name = t("SinceWe: Days Together|store name, at most 30 characters");
  const features = [
    t(
      "Pick the day it began. SinceWe counts from there, reminds you of day 100, your first months and every anniversary, and makes a card for each.|store description, 4,000 characters in all",
    ),
    t(
      "Share one counter with a link, and leave a note, a drawing or a photo on your partner's widget.|store description, 4,000 characters in all",
    ),
  ];
  const links = [
    t("Terms of use (in English): {url}", { url: serverUrl + PAGES.terms }),
    t("Privacy policy (in English): {url}", { url: serverUrl + PAGES.privacy }),
  ].join("\n");

  return {
    appStore: {
      name,
      subtitle: t("Couple counter, photo widgets|App Store subtitle, at most 30 characters"),
      keywords: t(
        "anniversary,relationship,love,countdown,long distance,milestone,partner,note,lockscreen|what couples search the App Store for, with an ASCII comma and no space between terms. At most 100 bytes: an accented letter takes 2, a CJK character 3",
      ),
      description: [
        t(
          "Your photo and your days together, on your Home Screen, Lock Screen and StandBy.|store description, 4,000 characters in all",
        ),
        ...features,
        t(
          "No account, no ads, no tracking. Your memories stay on your phones and in your own iCloud. Notes are encrypted on their way, so neither our server nor the push service can read them. Your iCloud keeps a copy and the keys, which are as private as that account.|store description, 4,000 characters in all",
        ),
        t(
          "SinceWe Plus adds nine widget styles, twenty rotating photos, and unlimited dates, drawings and photo notes. One plan covers you both. Monthly and yearly plans renew until you cancel them in your Apple Account; lifetime is one payment.|store description, 4,000 characters in all",
        ),
        links,
      ].join("\n\n"),
    },
    googlePlay: {
      name,
      shortDescription: t(
        "Your photo and your days together, on your home screen.|Google Play's short description, at most 80 characters",
      ),
      description: [
        ...features,
        t(
          "No account, no ads, no tracking. Your memories stay on your phones and in your own Google Drive. Notes are encrypted on their way, so neither our server nor the push service can read them. Your Google Drive keeps a copy and the keys, which are as private as that account.|store description, 4,000 characters in all",
        ),
        links,
      ].join("\n\n"),
    },
  };
}
