import { fileURLToPath } from "node:url";

import express, { type RequestHandler, Router } from "express";

import { PAGES } from "@sincewe/protocol/http";
import { languageOf } from "@sincewe/protocol/language";
import type { Translate } from "@sincewe/protocol/translate";

import type { Config } from "../config";
import { translator } from "../locales";
import { joinPage } from "./joinPage";
import { languageOfPage, layout, type Page } from "./layout";
import { licencesPage } from "./legal/licencesPage";
import { privacyPage } from "./legal/privacyPage";
import { termsPage } from "./legal/termsPage";
import { storeButtons } from "./storeButtons";
import { supportPage } from "./supportPage";

function files(folder: string): RequestHandler {
  return express.static(fileURLToPath(new URL(folder, import.meta.url)), { maxAge: "1h" });
}

function homePage(t: Translate, config: Config): Page {
  return {
    title: t("Every day since you began"),
    summary: t("Your days together, your photo and each other’s notes, on both your Home Screens."),
    body: storeButtons(t, config),
  };
}

function notFoundPage(t: Translate): Page {
  return {
    title: t("We’ve lost the thread|the title of a page that doesn't exist"),
    summary: t("There’s no page here. If this was an invite, ask your partner to send it again."),
  };
}

/** Some chat apps escape an invite link's `#`, which makes the code part of its path. */
const ESCAPED_INVITE = new RegExp(`^${PAGES.join}/?%(?:25)*23([\\dA-Z]*)`, "i");

const unescapeInvite: RequestHandler<{ 0: string }> = (request, response) =>
  response.set("Cache-Control", "no-store").redirect(`${PAGES.join}#${request.params[0]}`);

/** Goes last: it answers whatever no other route has. */
export function pageRoutes(config: Config): Router {
  function serve(write: (t: Translate, config: Config) => Page, status = 200): RequestHandler {
    return (request, response) => {
      const reader = request.acceptsLanguages().map(languageOf).find(Boolean) ?? "en";
      const page = write(translator(reader), config);
      response
        .status(status)
        .vary("Accept-Language")
        .set("Content-Language", languageOfPage(page, reader))
        .send(layout(page, reader));
    };
  }

  return Router()
    .get("/", serve(homePage))
    .get(PAGES.join, serve(joinPage))
    .get(ESCAPED_INVITE, unescapeInvite)
    .get(PAGES.privacy, serve(privacyPage))
    .get(PAGES.terms, serve(termsPage))
    .get(PAGES.licences, serve(licencesPage))
    .get(PAGES.support, serve(supportPage))
    .use("/assets", files("../../public"))
    .use("/fonts", files("../../../frontend/assets/fonts"))
    .use(serve(notFoundPage, 404));
}
