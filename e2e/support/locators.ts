import type { Locator } from "@playwright/test";

import type { Phone } from "./phone";

export function button({ page }: Phone, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}
