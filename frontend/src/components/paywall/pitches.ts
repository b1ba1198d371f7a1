import { allowanceFor, type PlusFeature } from "@/domain/plus/allowance";
import { type Message, msg } from "@/locales";

export interface Pitch {
  title: Message;
  sentence: Message;
}

const GENERAL: Pitch = {
  title: msg("More of you two"),
  sentence: msg("Every widget style, photo, date and card, for both of you."),
};

const PITCHES: Record<PlusFeature, Pitch> = {
  widgetStudio: {
    title: msg("Make it yours|the widget"),
    sentence: msg("Nine more styles, with your own font, caption and filter."),
  },
  photos: {
    title: msg("A new photo each day"),
    sentence: msg(
      "Your widget turns through up to {count, plural, one {# photo} other {# photos}} from you both.",
      { count: allowanceFor(true).photos },
    ),
  },
  ownDates: {
    title: msg("Keep every date"),
    sentence: msg("Add all your anniversaries, countdowns and milestones."),
  },
  mediaNotes: {
    title: msg("Draw all you like"),
    sentence: msg("Send drawings and photos without ever running out."),
  },
  dateOnWidget: {
    title: msg("Count to anything"),
    sentence: msg("Put any date or countdown on your widget."),
  },
  earlyReminders: {
    title: msg("Time to plan|early reminders leave time for it"),
    sentence: msg("Get a reminder 7 and 3 days before each big day."),
  },
  funMilestones: {
    title: msg("More to celebrate"),
    sentence: msg("Mark every 100 days, every 1,000, and your 10,000th hour."),
  },
  memoryPhotos: {
    title: msg("Picture your story"),
    sentence: msg("Give every memory a photo of its own."),
  },
  cardStyles: {
    title: msg("Cards worth keeping"),
    sentence: msg("Give each milestone card a look of its own."),
  },
  yearStats: {
    title: msg("Your whole year"),
    sentence: msg("Tell your year with its own photos, days and figures, in four looks."),
  },
  accents: {
    title: msg("Pick your thread|the colour of the app's red thread"),
    sentence: msg("Run your own colour through the app and your widgets."),
  },
  appIcons: {
    title: msg("Choose your icon"),
    sentence: msg("Give SinceWe the face that suits your Home Screen."),
  },
};

/** A link can name any feature, or none. */
export function pitchFor(feature: string | undefined): Pitch {
  return Object.entries(PITCHES).find(([name]) => name === feature)?.[1] ?? GENERAL;
}
