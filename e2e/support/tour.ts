import { expect } from "@playwright/test";

import { type Translate, translator } from "@/locales";

import type { BrowserPhoneOptions, BrowserWorld } from "./BrowserWorld";
import { button } from "./locators";
import type { Phone } from "./phone";
import { photo } from "./photos";

/** A phone, with the words that its owner reads. */
export interface Reader {
  phone: Phone;
  t: Translate;
  /** Called on each screen and sheet, once it is whole. */
  look: (name: string) => Promise<void>;
}

/** What the couple types. None of it is English, so any English on screen is the app's. */
export const OWN_WORDS = { inviter: "Mina", joiner: "Davi", date: "Lisboa", note: "Ciao" };

export const TOUR_COUPLE: BrowserPhoneOptions = {
  counter: {
    startDate: "2024-06-15",
    photos: 1,
    dates: [{ title: OWN_WORDS.date, date: "2026-06-27", kind: "countdown" }],
    memories: [{ occasionKey: "year_1", text: OWN_WORDS.note }],
  },
};

export async function newReader(
  world: BrowserWorld,
  options: BrowserPhoneOptions & { locale: string },
  onScreen: (phone: Phone, name: string) => Promise<void>,
): Promise<Reader> {
  const phone = await world.phone({ reducedMotion: "reduce", ...options });
  async function look(name: string): Promise<void> {
    await whenStill(phone);
    await onScreen(phone, name);
  }
  return { phone, look, t: translator(options.locale) };
}

async function whenStill({ page }: Phone): Promise<void> {
  let last = "";
  async function isUnchanged(): Promise<boolean> {
    const before = last;
    last = await page.locator("body").innerText();
    return last === before;
  }
  await expect.poll(isUnchanged, { intervals: [300] }).toBe(true);
}

async function open({ phone, look }: Reader, route: string): Promise<void> {
  await phone.open(route);
  await look(/[\w-]+/.exec(route)?.[0] ?? "home");
}

/** A row's name goes on with its detail, so `name` need only be part of it. */
async function tap({ phone, look }: Reader, name: string, leadsTo: string): Promise<void> {
  await phone.page.getByRole("button", { name }).last().click();
  await look(leadsTo);
}

async function openSheet(reader: Reader, name: string, sheet: string): Promise<void> {
  const { phone, t } = reader;
  await tap(reader, name, sheet);
  await button(phone, t("Close")).last().click();
  await expect(phone.page.getByRole("dialog")).toBeHidden();
}

export async function tourOnboarding(reader: Reader): Promise<void> {
  const { phone, t, look } = reader;
  await phone.page.getByLabel(t("Start date")).fill("2099-01-01");
  await tap(reader, t("Continue"), "welcome-error");
  await phone.page.getByLabel(t("Start date")).fill("2026-03-01");
  await tap(reader, t("Continue"), "welcome-look");
  await tap(reader, t("Continue"), "first-notifications");
  await tap(reader, t("Skip for now"), "first-widget");
  await tap(reader, t("I've added it|the widget"), "first-invite");
  await button(phone, t("Skip for now")).click();
  await look("home-new");
  for (const route of ["/dates", "/notes", "/photos", "/earlier"]) await open(reader, route);
}

/** Pairs two phones through their screens. */
export async function tourPairing(inviter: Reader, joiner: Reader): Promise<void> {
  await joiner.look("welcome");
  await open(inviter, "/share");
  await inviter.phone.page.getByLabel(inviter.t("Your name")).fill(OWN_WORDS.inviter);
  await button(inviter.phone, inviter.t("Create invite")).click();
  await tap(inviter, inviter.t("Copy code"), "invite");

  const { phone, t } = joiner;
  await phone.open(`/join#${await inviter.phone.clipboard()}`);
  await phone.page.getByLabel(t("Your name")).fill(OWN_WORDS.joiner);
  await joiner.look("join");
  await button(phone, t("Join {name}|button", { name: OWN_WORDS.inviter })).click();
  await button(phone, t("I've added it|the widget")).click();
  for (const reader of [inviter, joiner]) {
    const later = button(reader.phone, reader.t("Write one later|a note"));
    await later.waitFor();
    await reader.look("paired");
    await later.click();
  }
}

/** Sends a drawing, a photo and a text. */
export async function tourWriting(reader: Reader): Promise<void> {
  const { phone, t, look } = reader;
  await open(reader, "/notes");
  await openSheet(reader, t("Open later|seal a note until a chosen day"), "open-later");
  await tap(reader, t("Draw a note"), "draw");
  await phone.page.getByLabel(t("Drawing canvas")).click();
  await button(phone, t("Send|button: a note")).click();
  await phone.pick(button(phone, t("Pick a photo")), await photo(2));
  await button(phone, t("Send photo")).waitFor();
  await look("photo-note");
  await button(phone, t("Send photo")).click();
  await expect(phone.page.getByRole("dialog")).toBeHidden();
  await phone.page.getByRole("textbox", { name: t("Write a note") }).fill(OWN_WORDS.note);
  await button(phone, t("Send|button: a note")).click();
  await look("notes-sent");
}

/** The rest of the app, for `TOUR_COUPLE` once it is paired. */
export async function tourScreens(reader: Reader): Promise<void> {
  const { phone, t } = reader;
  await open(reader, "/");
  await openSheet(reader, t("Edit your counter"), "edit-counter");
  await open(reader, "/dates");
  const title = OWN_WORDS.date;
  await openSheet(
    reader,
    t("Edit {title}|the title is the couple's name for a date", { title }),
    "edit-date",
  );
  await open(reader, "/memory?of=d100");
  await openSheet(reader, t("Add your memory"), "edit-memory");
  await open(reader, "/share");
  await openSheet(reader, t("Leave sharing"), "leave");
  await open(reader, "/settings");
  await openSheet(reader, t("Delete all data"), "delete");
  await open(reader, "/card?key=d100");
  await openSheet(reader, t("Personalise|button on a card"), "personalise");

  const notes = (await phone.storeState())?.notes.pages.flatMap((page) => page.notes);
  const { id, stamp } = notes?.find(({ kind }) => kind === "photo") ?? {};
  for (const route of [
    ...["/search", `/thread?note=${id}&stamp=${stamp}`, `/picture?note=${id}&stamp=${stamp}`],
    ...["/studio", "/add-widget", "/photos", "/our-year", "/support", "/paywall"],
  ])
    await open(reader, route);
}
