import { PAGES } from "@sincewe/protocol/http";

import { html, type Html } from "./html";

interface Page {
  title: string;
  /** Shown under the title, and in a chat's preview of the link. */
  summary: string;
  body?: Html;
}

export function layout({ title, summary, body }: Page): string {
  return html`<!doctype html>
    <html lang="en">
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
          </header>
          ${body}
        </main>
        <nav aria-label="About SinceWe">
          <a href="${PAGES.privacy}">Privacy</a>
          <a href="${PAGES.terms}">Terms</a>
          <a href="${PAGES.support}">Support</a>
        </nav>
      </body>
    </html>`.markup;
}
