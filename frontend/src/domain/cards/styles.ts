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
  { id: "thread", name: "Thread", design: threadCard },
  { id: "keepsake", name: "Keepsake", design: keepsakeCard },
  { id: "echo", name: "Echo", design: echoCard },
  { id: "ticket", name: "Ticket", design: ticketCard },
  { id: "poster", name: "Poster", design: posterCard },
];

export const BIRTHDAY_STYLES: CardStyles<CardWords> = [
  { id: "party", name: "Party", design: partyCard },
  { id: "midnight", name: "Midnight", design: midnightCard },
  { id: "keepsake", name: "Keepsake", design: keepsakeCard },
];

export const YEAR_STYLES: CardStyles<YearContent> = [
  { id: "circle", name: "Circle", design: circleCard },
  { id: "story", name: "Story", design: storyCard, hasPlaceForNote: true },
  { id: "cover", name: "Cover", design: coverCard },
  { id: "mosaic", name: "Mosaic", design: mosaicCard },
  { id: "receipt", name: "Receipt", design: receiptCard },
];
