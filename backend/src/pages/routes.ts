import { fileURLToPath } from "node:url";

import express, { type RequestHandler, Router } from "express";

import { PAGES } from "@sincewe/protocol/http";

import type { Config } from "../config";
import { joinPage } from "./joinPage";
import { layout } from "./layout";
import { privacyPage } from "./privacyPage";
import { storeButtons } from "./storeButtons";
import { supportPage } from "./supportPage";
import { termsPage } from "./termsPage";

function files(folder: string): RequestHandler {
  return express.static(fileURLToPath(new URL(folder, import.meta.url)), { maxAge: "1h" });
}

function page(markup: string, status = 200): RequestHandler {
  return (_request, response) => response.status(status).send(markup);
}

/** Some chat apps escape an invite link's `#`, which makes the code part of its path. */
const ESCAPED_INVITE = new RegExp(`^${PAGES.join}/?%(?:25)*23([\\dA-Z]*)`, "i");

const unescapeInvite: RequestHandler<{ 0: string }> = (request, response) =>
  response.set("Cache-Control", "no-store").redirect(`${PAGES.join}#${request.params[0]}`);

/** Goes last: it answers whatever no other route has. */
export function pageRoutes(config: Config): Router {
  const home = layout({
    title: "Every day since you began",
    summary: "Your days together, your photo and each other’s notes, on both your Home Screens.",
    body: storeButtons(config),
  });
  const notFound = layout({
    title: "We’ve lost the thread",
    summary: "There’s no page here. If this was an invite, ask your partner to send it again.",
  });

  return Router()
    .get("/", page(home))
    .get(PAGES.join, page(joinPage(config)))
    .get(ESCAPED_INVITE, unescapeInvite)
    .get(PAGES.privacy, page(privacyPage()))
    .get(PAGES.terms, page(termsPage()))
    .get(PAGES.support, page(supportPage(config)))
    .use("/assets", files("../../public"))
    .use("/fonts", files("../../../frontend/assets/fonts"))
    .use(page(notFound, 404));
}
