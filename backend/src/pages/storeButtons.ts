import type { Translate } from "@sincewe/protocol/translate";

import type { Config } from "../config";
import { html, type Html } from "./html";

export function storeButtons(t: Translate, { APP_STORE_URL, PLAY_STORE_URL }: Config): Html {
  return html`
    ${APP_STORE_URL && html`<a class="button" href="${APP_STORE_URL}">${t("Get it for iPhone")}</a>`}
    ${PLAY_STORE_URL && html`<a class="button" href="${PLAY_STORE_URL}">${t("Get it for Android")}</a>`}
  `;
}
