import { withoutHint } from "@sincewe/protocol/message";

import { button, expect, test } from "./support";
import { misfitsOn, textsOn } from "./support/pageText";
import { pair } from "./support/pair";
import {
  newReader,
  OWN_WORDS,
  TOUR_COUPLE,
  tourOnboarding,
  tourPairing,
  tourScreens,
  tourWriting,
} from "./support/tour";
import { readCatalogue } from "../scripts/messages/catalogues";

const KOREAN = { locale: "ko-KR", notifications: "granted", wakesForPush: true };
const BRAZILIAN = { ...KOREAN, locale: "pt-BR" };
const CATALOGUES = { "ko-KR": "ko", "pt-BR": "pt-BR" };

/** An ICU message's own syntax: its placeholders' names and kinds, and its cases. */
const ICU_SYNTAX = /\{\w+(, ?\w+)?[,}]|\b(one|other)(?= \{)/g;
const wordsIn = (text) => text.toLowerCase().match(/\p{Script=Latin}{2,}/gu) ?? [];

const calendarWords = (locale) =>
  Array.from({ length: 400 }, (_, day) => new Date(2026, 0, day, day % 24)).flatMap((date) =>
    ["full", "medium"].map((dateStyle) =>
      date.toLocaleString(locale, { dateStyle, timeStyle: "short" }),
    ),
  );

/** Each word of our English, and of English dates, that this language never uses. */
const ENGLISH_ONLY = Object.fromEntries(
  Object.entries(CATALOGUES).map(([locale, language]) => {
    const catalogue = readCatalogue("frontend/src/locales", language);
    const vocabulary = (texts) => texts.flatMap((text) => wordsIn(text.replace(ICU_SYNTAX, " ")));
    const own = new Set(vocabulary([...Object.values(catalogue), ...calendarWords(locale)]));
    const english = vocabulary([
      ...Object.keys(catalogue).map(withoutHint),
      ...calendarWords("en"),
    ]);
    return [locale, new Set(english.filter((word) => !own.has(word)))];
  }),
);

async function expectNoEnglish(phone, where, texts) {
  const english = ENGLISH_ONLY[(await phone.inspect()).locale];
  const read = texts ?? (await textsOn(phone));
  expect(read.length, where).toBeGreaterThan(0);
  const stray = read.filter((text) => wordsIn(text).some((word) => english.has(word)));
  expect.soft(stray, where).toEqual([]);
}

async function koreanAndBrazilian(world) {
  return [
    await newReader(world, { ...KOREAN, ...TOUR_COUPLE }, expectNoEnglish),
    await newReader(world, BRAZILIAN, expectNoEnglish),
  ];
}

test("the check for English knows it when it sees it", () => {
  for (const english of Object.values(ENGLISH_ONLY))
    expect([...english]).toEqual(expect.arrayContaining(["since", "days", "together", "june"]));
});

test("a Korean and a Brazilian phone pair, and no screen of either has English", async ({
  world,
}) => {
  test.slow();
  const [mina, davi] = await koreanAndBrazilian(world);
  await tourPairing(mina, davi);
  for (const reader of [mina, davi]) await tourWriting(reader);
  await Promise.all([mina, davi].map(tourScreens));
});

test("nor has a new phone's first screens, or the invite that it sends", async ({ world }) => {
  for (const { locale } of [KOREAN, BRAZILIAN]) {
    const reader = await newReader(world, { locale }, expectNoEnglish);
    await tourOnboarding(reader);
    const { phone, t } = reader;
    await phone.invite(OWN_WORDS.inviter);
    await phone.open("/share");
    await button(phone, t("Share link|button: send the link")).click();
    await expect.poll(async () => (await phone.inspect()).sharedTexts).toHaveLength(1);
    const { sharedTexts } = await phone.inspect();
    await expectNoEnglish(
      phone,
      "the invite",
      sharedTexts.map((text) => text.replace(/http\S+|[A-Z\d ]{6,}/g, "")),
    );
  }
});

test("each closed phone's widgets and alerts are in its own language", async ({ world }) => {
  const [mina, davi] = await koreanAndBrazilian(world);
  await pair(mina.phone, davi.phone);
  for (const [writer, { phone, t, look }] of [
    [mina, davi],
    [davi, mina],
  ]) {
    await phone.close();
    await tourWriting(writer);
    await expect(await phone.widget("small", "notes")).toHaveAccessibleName(/Ciao/);
    await look("Home Screen");
    for (const size of ["rectangular", "standBy"]) {
      await expect(await phone.widget(size)).toBeVisible();
      await look(size);
    }

    const { alerts, scheduled } = await phone.inspect();
    expect(alerts.map(({ body }) => body)).toEqual([
      t("Drew something for you|under the partner's name"),
      t("Sent you a photo|under the partner's name"),
      OWN_WORDS.note,
    ]);
    const texts = [...alerts, ...scheduled].flatMap(({ title, body }) => [title, body]);
    await expectNoEnglish(phone, "alerts and reminders", texts);
  }
  expect((await mina.phone.inspect()).scheduled.map(({ title }) => title).join()).toContain(
    "3주년",
  );
});

for (const options of [KOREAN, BRAZILIAN]) {
  test(`every card and the calendar file are in ${options.locale}`, async ({ world }) => {
    const all = { ...options, ...TOUR_COUPLE, plus: "lifetime" };
    const { phone, t, look } = await newReader(world, all, expectNoEnglish);
    for (const route of ["/card?key=d100", "/our-year"]) {
      await phone.open(route);
      const styles = phone.page.getByRole("radiogroup", { name: t("Style") }).getByRole("radio");
      await expect(styles.nth(3)).toBeAttached();
      for (const style of await styles.all()) {
        await style.click();
        await look(route);
      }
    }

    await phone.open("/settings");
    const exporter = phone.page.getByRole("button", { name: t("Export to a calendar") });
    const file = (await phone.sharedFile(exporter)).buffer.toString().replaceAll("\r\n ", "");
    await expectNoEnglish(phone, "the calendar", file.match(/(?<=^SUMMARY:).*/gm));
  });
}

test("German fits at 320×568", async ({ world }) => {
  test.slow();
  const small = { locale: "de-DE", viewport: { width: 320, height: 568 } };
  const expectFit = async (phone, where) => expect.soft(await misfitsOn(phone), where).toEqual([]);
  const reader = (options) => newReader(world, { ...small, ...options }, expectFit);
  const mina = await reader({ ...TOUR_COUPLE, notifications: "granted" });
  await tourPairing(mina, await reader({ notifications: "granted" }));
  await tourWriting(mina);
  await Promise.all([tourScreens(mina), reader().then(tourOnboarding)]);
});

test("a language that we lack gets English words and English dates", async ({ world }) => {
  const { page } = await world.phone({ locale: "th-TH", counter: { startDate: "2025-06-10" } });
  await expect(page.getByText(/^Since\s(Jun\s10,|10\sJun)\s2025$/)).toBeVisible();
});

test("a launch evaluates only its own catalogue", async ({ world }) => {
  const phone = await world.phone({ ...KOREAN, counter: {} });
  await phone.page.coverage.startJSCoverage({ resetOnNavigation: false });
  await phone.restart();
  await expect(phone.page.getByTestId("count")).toHaveText("99일");

  const catalogues = (await phone.page.coverage.stopJSCoverage()).flatMap(
    ({ source = "", functions }) =>
      functions
        .map(({ ranges: [whole] }) => whole)
        .filter(
          ({ count, startOffset }) =>
            count > 0 && source.slice(startOffset, startOffset + 80).includes('{"Choose a date":'),
        ),
  );
  expect(catalogues).toHaveLength(1);
});
