import { allowanceFor, type PlusFeature } from "@/domain/plus/allowance";

export interface Pitch {
  title: string;
  sentence: string;
}

const GENERAL: Pitch = {
  title: "More of you two",
  sentence: "Every widget style, photo, date and card, for both of you.",
};

const PITCHES: Record<PlusFeature, Pitch> = {
  widgetStudio: {
    title: "Make it yours",
    sentence: "Nine more styles, with your own font, caption and filter.",
  },
  photos: {
    title: "A new photo each day",
    sentence: `Your widget turns through up to ${allowanceFor(true).photos} photos from you both.`,
  },
  ownDates: {
    title: "Keep every date",
    sentence: "Add all your anniversaries, countdowns and milestones.",
  },
  mediaNotes: {
    title: "Draw all you like",
    sentence: "Send drawings and photos without ever running out.",
  },
  dateOnWidget: {
    title: "Count to anything",
    sentence: "Put any date or countdown on your widget.",
  },
  earlyReminders: {
    title: "Time to plan",
    sentence: "Get a reminder 7 and 3 days before each big day.",
  },
  funMilestones: {
    title: "More to celebrate",
    sentence: "Mark every 100 days, 1,000 days and 10,000 hours.",
  },
  memoryPhotos: {
    title: "Picture your story",
    sentence: "Give every memory a photo of its own.",
  },
  cardStyles: {
    title: "Cards worth keeping",
    sentence: "Give each milestone card a look of its own.",
  },
  yearStats: {
    title: "Your whole year",
    sentence: "Tell your year with its own photos, days and figures, in four looks.",
  },
  accents: {
    title: "Pick your thread",
    sentence: "Run your own colour through the app and your widgets.",
  },
  appIcons: {
    title: "Choose your icon",
    sentence: "Give SinceWe the face that suits your Home Screen.",
  },
};

/** A link can name any feature, or none. */
export function pitchFor(feature: string | undefined): Pitch {
  return Object.entries(PITCHES).find(([name]) => name === feature)?.[1] ?? GENERAL;
}
