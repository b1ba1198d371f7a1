import type { Browser, BrowserContext, BrowserContextOptions, Page } from "@playwright/test";
import { pino } from "pino";

import type { TimeZone } from "@/domain/calendar";
import type { Push } from "@/services/PushGateway";

import { drivePhone, type Phone } from "./phone";
import { appUrl } from "./webBuild";
import { STAGE_HOST } from "../../dev/browser/remote";
import { SYSTEM_KEYS } from "../../dev/browser/systemKeys";
import { instantOf, lengthOf, type Moment, type Span, TEST_START } from "../../dev/phone/moments";
import type { PhoneOptions } from "../../dev/phone/PhoneOptions";
import type { SystemState } from "../../dev/phone/state";
import type { CoupleName } from "../../dev/samples/couples";
import { createTestDatabase, type TestDatabase } from "../../dev/server/database";
import { type DatabaseProxy, startDatabaseProxy } from "../../dev/server/databaseProxy";
import { type DevServer, startDevServer } from "../../dev/server/devServer";

type Display = Pick<BrowserContextOptions, "viewport" | "deviceScaleFactor" | "reducedMotion">;

export interface BrowserPhoneOptions extends PhoneOptions, Display {
  /** Sets the whole world's clock, read in this phone's zone. */
  now?: Moment;
  route?: string;
  /** A sample couple, in place of `counter`. */
  couple?: CoupleName;
}

const LOOPBACK = /^(|127\.0\.0\.1|(.+\.)?localhost)$/;

/** A server, a cloud and a database of its own, and the browser phones that share them. */
export class BrowserWorld {
  readonly phones: Phone[] = [];
  /** Uncaught errors, and attempts to reach beyond localhost. */
  readonly faults: string[] = [];
  private readonly contexts: Promise<BrowserContext>[] = [];
  private timeZone?: TimeZone;

  private constructor(
    private readonly browser: Browser,
    readonly server: DevServer & { logLines: string[]; pushes: Push[] },
    readonly database: TestDatabase,
    readonly databaseLink: DatabaseProxy,
  ) {
    server.clock.skew = instantOf(TEST_START, "UTC") - Date.now();
  }

  static async start(browser: Browser): Promise<BrowserWorld> {
    const database = await createTestDatabase();
    const link = await startDatabaseProxy(database.url);
    const logLines: string[] = [];
    const pushes: Push[] = [];
    const server = await startDevServer({
      settings: { DATABASE_URL: link.url, PORT: "0" },
      logger: pino({ level: "debug" }, { write: (line) => logLines.push(line) }),
      onPush: (push) => pushes.push(push),
    });
    return new BrowserWorld(browser, { ...server, logLines, pushes }, database, link);
  }

  /** A new phone in a browser context of its own, with the app open. */
  async phone(options: BrowserPhoneOptions = {}): Promise<Phone> {
    const { now, route, counter, couple, plus, ...rest } = options;
    const { viewport, deviceScaleFactor, reducedMotion, ...settings } = rest;
    const { timeZone = "UTC" } = settings;
    this.timeZone ??= timeZone;
    if (now !== undefined) await this.setClock(instantOf(now, timeZone));

    const page = await this.newPage(settings, { viewport, deviceScaleFactor, reducedMotion });
    const hasCounter = Boolean(counter ?? couple);
    await page.goto((!hasCounter && route) || "/");
    const phone = await drivePhone(page);
    this.phones.push(phone);

    if (counter) await phone.seedCounter(counter);
    if (couple) await phone.loadCouple(couple);
    if (plus) await phone.grantPlus(plus);
    if (hasCounter) await page.waitForURL("/").then(() => phone.open(route));
    return phone;
  }

  async twoPhonePage(): Promise<Page> {
    const page = await this.newPage({}, { viewport: { width: 1440, height: 900 } });
    const setting = { key: SYSTEM_KEYS.serverUrl, url: this.server.url };
    await page.addInitScript(({ key, url }) => localStorage.setItem(key, url), setting);
    await page.goto(`http://${STAGE_HOST}:${new URL(await appUrl()).port}/phones.html`);
    return page;
  }

  /** Moves every phone's clock, and the server's. A moment is read in the first phone's zone. */
  setClock(moment: Moment): Promise<void> {
    return this.shiftClock(instantOf(moment, this.timeZone ?? "UTC") - this.server.clock.now());
  }

  moveClock(span: Span): Promise<void> {
    return this.shiftClock(lengthOf(span));
  }

  async close(): Promise<void> {
    await Promise.all(this.contexts.map(async (context) => (await context).close()));
    await this.server.close();
    await this.databaseLink.close();
    await this.database.drop();
  }

  private async shiftClock(by: number): Promise<void> {
    this.server.clock.skew += by;
    for (const phone of this.phones) {
      await phone.set({ clockSkew: (await phone.inspect()).clockSkew + by });
    }
  }

  private async newPage(settings: Partial<SystemState>, display: Display): Promise<Page> {
    const origin = await appUrl();
    const id = `phone-${this.contexts.length + 1}`;
    const state = { id, clockSkew: this.server.clock.skew + (settings.clockSkew ?? 0) };
    const localStorage = [
      { name: SYSTEM_KEYS.state, value: JSON.stringify({ ...settings, ...state }) },
      { name: SYSTEM_KEYS.serverUrl, value: this.server.url },
    ];
    const context = this.browser.newContext({
      ...display,
      viewport: display.viewport ?? { width: 390, height: 844 },
      baseURL: origin,
      locale: settings.locale ?? "en-US",
      timezoneId: settings.timeZone ?? "UTC",
      permissions: ["clipboard-read", "clipboard-write"],
      storageState: { cookies: [], origins: [{ origin, localStorage }] },
    });
    this.contexts.push(context);

    const page = await (await context).newPage();
    page.setDefaultTimeout(30_000);
    page.setDefaultNavigationTimeout(150_000);
    watchForFaults(page, this.faults);
    return page;
  }
}

function watchForFaults(page: Page, faults: string[]): void {
  const check = (call: { url(): string }): void => {
    if (!LOOPBACK.test(new URL(call.url()).hostname)) faults.push(`A call to ${call.url()}`);
  };
  page.on("request", check).on("websocket", check);
  page.on("pageerror", (error) => faults.push(error.stack || error.message));
}
