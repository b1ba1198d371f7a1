// What the system shows on the app's behalf. Prebuild writes it into the native projects in every
// language, so none of it is in the app's bundle.
import { type Message, msg } from "@sincewe/protocol/message";

import type { WidgetKind } from "../src/domain/widget/kinds";

export const PERMISSION_PROMPTS = {
  NSCameraUsageDescription: msg(
    "SinceWe uses the camera to take a photo note, and to scan your partner's invite code.",
  ),
  NSFaceIDUsageDescription: msg("SinceWe uses Face ID to keep your counter and notes private."),
  NSPhotoLibraryAddUsageDescription: msg(
    "SinceWe saves the cards and notes that you choose to Photos.",
  ),
  NSPhotoLibraryUsageDescription: msg(
    "SinceWe puts the photos you choose on your counter, widgets and notes.",
  ),
};

export const WIDGET_GALLERY: Record<WidgetKind, { name: Message; description: Message }> = {
  counter: {
    name: msg("Counter|the widget that counts the days together"),
    description: msg("Your photo and your days together."),
  },
  countdown: {
    name: msg("Countdown|a widget's name"),
    description: msg("The days until your next date or milestone.|date: a day in the calendar"),
  },
  notes: {
    name: msg("Notes|the widget that shows the partner's notes"),
    description: msg("The latest note from your partner."),
  },
};

/** What an iPhone shows for a push that it can't open. */
export const UNOPENED_NOTE = msg("Your partner left you a note.");
