import { buffer } from "node:stream/consumers";

import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Locator, type Page } from "@playwright/test";

import type { WidgetKind } from "@/domain/widget/kinds";
import { isLockSize, type WidgetSize } from "@/domain/widget/scene";

import type { Upload } from "./photos";
import { answer, type Call, remotePhone, type RemotePhone } from "../../dev/browser/remote";

/** What a test does to a phone from outside. */
interface Hands {
  page: Page;
  /** Goes to the screen that holds a widget. Its accessible name is the widget's spoken label. */
  widget(size: WidgetSize, kind?: WidgetKind): Promise<Locator>;
  /** Taps something that opens the photo library or the file picker, and picks. */
  pick(opener: Locator, files: Upload | Upload[] | string | string[]): Promise<void>;
  /** Taps something that shares a file, and gives that file. */
  sharedFile(opener: Locator): Promise<Upload>;
  clipboard(): Promise<string>;
  expectAccessible(): Promise<void>;
}

export type Phone = Hands & RemotePhone;

const LAUNCHERS = ["open", "restart", "tapAlert"];

export async function drivePhone(page: Page): Promise<Phone> {
  const launched = (): Promise<unknown> => page.waitForFunction(() => Boolean(window.phone));

  async function send(call: Call): Promise<unknown> {
    await launched();
    const result = await page.evaluate(answer, call).catch((error: Error) => {
      // A cold start replaces the page, sometimes before it has answered.
      if (!error.message.includes("context was destroyed")) throw error;
      return LAUNCHERS.includes(call.method) ? undefined : send(call);
    });
    await launched();
    return result;
  }

  const phone: Phone = remotePhone<Hands>(send, {
    page,
    async widget(size, kind = "counter") {
      const screen = isLockSize(size) ? "lock" : "home";
      await phone.show(size === "standBy" ? "standby" : screen);
      return page.getByTestId(`widget-${kind}-${size}`).getByRole("img").first();
    },
    async pick(opener, files) {
      const [chooser] = await Promise.all([page.waitForEvent("filechooser"), opener.click()]);
      await chooser.setFiles(files);
    },
    async sharedFile(opener) {
      const [file] = await Promise.all([page.waitForEvent("download"), opener.click()]);
      return {
        name: file.suggestedFilename(),
        mimeType: "application/octet-stream",
        buffer: await buffer(await file.createReadStream()),
      };
    },
    clipboard: () => page.evaluate(() => navigator.clipboard.readText()),
    // Polling lets whatever is fading in reach its full contrast.
    expectAccessible: () => expect.poll(() => axeViolations(page)).toEqual([]),
  });
  await launched();
  return phone;
}

async function axeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"])
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
}
