import { PAGES } from "@sincewe/protocol/http";
import type { Language } from "@sincewe/protocol/language";

import { translator } from "../locales";
import { html, type Html } from "./html";

export interface Page {
  title: string;
  /** Shown under the title, and in a chat's preview of the link. */
  summary: string;
  body?: Html;
  /** A legal text, which is never translated. */
  isEnglishOnly?: boolean;
}

export function languageOfPage(page: Page, reader: Language): Language {
  return page.isEnglishOnly ? "en" : reader;
}

export function layout(page: Page, reader: Language): string {
  const t = translator(reader);
  const { title, summary, body } = page;
  const language = languageOfPage(page, reader);
  const notice = html`<p class="well" lang="${reader}">${t("This page is only in English.")}</p>`;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="#33202D" />
        <meta name="description" property="og:description" content="${summary}" />
        <meta property="og:title" content="${title}" />
        <meta property="og:site_name" content="SinceWe" />
        <title>${title} · SinceWe</title>
        <link rel="icon" href="/assets/mark.svg" />
        <link rel="stylesheet" href="/assets/pages.css" />
      </head>
      <body>
        <main>
          <header>
            <img src="/assets/mark.svg" alt="" />
            <p class="eyebrow">SinceWe</p>
            <h1>${title}</h1>
            <p>${summary}</p>
            ${language === reader ? "" : notice}
          </header>
          ${body}
        </main>
        <nav lang="${reader}" aria-label="${t("About SinceWe")}">
          <a href="${PAGES.privacy}">${t("Privacy|link to the privacy policy")}</a>
          <a href="${PAGES.terms}">${t("Terms|link to the terms of use")}</a>
          <a href="${PAGES.support}">${t("Support|the help page")}</a>
        </nav>
      </body>
    </html>`.markup;
}
