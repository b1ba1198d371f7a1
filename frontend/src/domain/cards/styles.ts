import { msg } from "@/locales";

import type { CardStyles, CardWords } from "./card";
import { echoCard } from "./milestone/echo";
import { keepsakeCard } from "./milestone/keepsake";
import { midnightCard, partyCard } from "./milestone/party";
import { posterCard } from "./milestone/poster";
import { threadCard } from "./milestone/thread";
import { ticketCard } from "./milestone/ticket";
import type { YearContent } from "./ourYear";
import { circleCard } from "./year/circle";
import { coverCard } from "./year/cover";
import { mosaicCard } from "./year/mosaic";
import { receiptCard } from "./year/receipt";
import { storyCard } from "./year/story";

export const MILESTONE_STYLES: CardStyles<CardWords> = [
  { id: "thread", name: msg("Thread|card style: the red thread"), design: threadCard },
  { id: "keepsake", name: msg("Keepsake|card style: an instant photo"), design: keepsakeCard },
  { id: "echo", name: msg("Echo|card style"), design: echoCard },
  { id: "ticket", name: msg("Ticket|card style: an entrance ticket"), design: ticketCard },
  { id: "poster", name: msg("Poster|card style"), design: posterCard },
];

export const BIRTHDAY_STYLES: CardStyles<CardWords> = [
  { id: "party", name: msg("Party|card style"), design: partyCard },
  { id: "midnight", name: msg("Midnight|card style"), design: midnightCard },
  { id: "keepsake", name: msg("Keepsake|card style: an instant photo"), design: keepsakeCard },
];

export const YEAR_STYLES: CardStyles<YearContent> = [
  { id: "circle", name: msg("Circle|card style"), design: circleCard },
  {
    id: "story",
    name: msg("Story|card style: a scrapbook page"),
    design: storyCard,
    hasPlaceForNote: true,
  },
  { id: "cover", name: msg("Cover|card style: a magazine's front"), design: coverCard },
  { id: "mosaic", name: msg("Mosaic|card style"), design: mosaicCard },
  { id: "receipt", name: msg("Receipt|card style: a till receipt"), design: receiptCard },
];
