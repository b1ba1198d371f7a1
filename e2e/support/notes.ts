import { expect, type Locator } from "@playwright/test";

import type { BrowserPhoneOptions, BrowserWorld } from "./BrowserWorld";
import { button } from "./locators";
import { pairedPhones } from "./pair";
import type { Phone } from "./phone";
import { photo } from "./photos";

/** Two paired phones with notifications on, each on its Notes screen. */
export function phonesOnNotes(
  world: BrowserWorld,
  alexs?: BrowserPhoneOptions,
  sams?: BrowserPhoneOptions,
): ReturnType<typeof pairedPhones> {
  const both = { route: "/notes", notifications: "granted" } as const;
  return pairedPhones(world, { ...both, ...alexs }, { ...both, ...sams });
}

export const noteRow = ({ page }: Phone, spoken: string): Locator =>
  page.getByTestId("note").filter({ has: page.getByLabel(spoken) });

export async function writeNote(phone: Phone, text: string): Promise<void> {
  const field = phone.page.getByLabel("Write a note");
  await field.fill(text);
  await button(phone, "Send").click();
  await expect(field).toHaveValue("");
}

export async function sendPhotoNote(phone: Phone): Promise<void> {
  await phone.pick(button(phone, "Pick a photo"), await photo("teal"));
  await button(phone, "Send photo").click();
  await expect(phone.page.getByRole("dialog")).toBeHidden();
}

export async function sendDrawingNote(phone: Phone): Promise<void> {
  await button(phone, "Draw a note").click();
  await drawLoop(phone);
  await button(phone, "Send").click();
  await phone.page.waitForURL("/notes");
}

export async function drawLoop({ page }: Phone, radius = 80, points = 12): Promise<void> {
  const canvas = page.getByLabel("Drawing canvas");
  await canvas.hover();
  const { x, y, width, height } = (await canvas.boundingBox())!;
  for (let point = 0; point <= points; point += 1) {
    const angle = (2 * Math.PI * point) / points;
    await page.mouse.move(
      x + width / 2 + radius * Math.cos(angle),
      y + height / 2 + radius * Math.sin(angle),
    );
    if (point === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

export async function expectNotesWidget(phone: Phone, spoken: string | RegExp): Promise<void> {
  for (const size of ["small", "medium", "large"] as const) {
    await expect(await phone.widget(size, "notes")).toHaveAccessibleName(spoken);
  }
}
