import { expect } from "@playwright/test";

import { button } from "./locators";
import type { Phone } from "./phone";

/** Goes past the steps and the celebration that follow a pairing, whenever they show. */
export function skipFirstMinutesOn(phone: Phone): Promise<void> {
  return phone.page.addLocatorHandler(
    phone.page.getByRole("dialog", { name: "Getting started" }),
    () => phone.skipFirstMinutes(),
  );
}

/** Makes an invite on the Share screen, and gives the code that it copies. */
export async function inviteOnScreen(phone: Phone, nickname = "Alex"): Promise<string> {
  await skipFirstMinutesOn(phone);
  await phone.open("/share");
  await phone.page.getByLabel("Your name").fill(nickname);
  await button(phone, "Create invite").click();
  await button(phone, "Copy code").click();
  await expect(phone.page.getByText("The code is copied.")).toBeVisible();
  return phone.clipboard();
}

export async function enterCode(phone: Phone, text: string): Promise<void> {
  await phone.page.getByRole("textbox", { name: "Invite code" }).fill(text);
  await button(phone, "Find invite").click();
}

/** Accepts the invite that is on screen, and waits for Home. */
export async function acceptOnScreen(phone: Phone, nickname = "Sam"): Promise<void> {
  await skipFirstMinutesOn(phone);
  await expect(phone.page.getByRole("heading", { name: "invited you" })).toBeVisible();
  await phone.page.getByRole("textbox", { name: "Your name" }).fill(nickname);
  await button(phone, /^Join /).click();
  await expect(button(phone, /You and /)).toBeVisible();
}

export async function photosOn(phone: Phone): Promise<unknown[]> {
  const storageId = (await phone.storeState())?.records.root.identity?.storageId;
  const files = Object.entries(await phone.files("files"));
  return files
    .filter(([name]) => name.includes(`${storageId}/photos/`))
    .map(([, bytes]) => Buffer.from(bytes!));
}
