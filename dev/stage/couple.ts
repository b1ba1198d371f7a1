import axios from "axios";

import { selectCounter } from "@/store/records/selectors";

import { PhoneLink } from "./PhoneLink";
import { serverUrl } from "../browser/serverUrl";
import { type CoupleName, COUPLES } from "../samples/couples";

export const LINKS = [new PhoneLink("A"), new PhoneLink("B")] as const;

export function partnerOf(link: PhoneLink): PhoneLink {
  return link === LINKS[0] ? LINKS[1] : LINKS[0];
}

/** Sets both phones' clocks, and the server's. */
export async function skewClocks(skew: number): Promise<void> {
  await axios.put(`${serverUrl}/dev/clock`, { skew });
  await Promise.all(LINKS.map(({ phone }) => phone.set({ clockSkew: skew })));
}

export async function pairPhones(): Promise<void> {
  const [{ phone: inviter }, { phone: joiner }] = LINKS;
  await Promise.all([inviter.open(), joiner.open()]);
  const state = await inviter.storeState();
  if (state && !selectCounter(state)) await inviter.loadCouple("day99");
  await joiner.join(await inviter.invite("Alex"), "Sam");
  await inviter.runBackgroundTask();
}

export async function startOver(): Promise<void> {
  await Promise.all(LINKS.map(({ phone }) => phone.replace({})));
  await skewClocks(0);
}

/** Starts over with two new phones, the first of which holds the couple's counter. */
export async function loadCouple(name: CoupleName): Promise<void> {
  const { phones } = COUPLES[name];
  await Promise.all(
    LINKS.map(({ phone }, index) =>
      phone.replace({ notifications: "granted", ...phones?.[index] }),
    ),
  );
  await skewClocks(0);
  await LINKS[0].phone.loadCouple(name);
}

/** Pairs two unused phones, and shows Notes on the first and the widgets on the second. */
export async function loadPairedSample(): Promise<void> {
  const [{ phone: writer }, { phone: reader }] = LINKS;
  const states = await Promise.all([writer.storeState(), reader.storeState()]);
  if (states.some((state) => !state || selectCounter(state))) return;

  await loadCouple("apart");
  await pairPhones();
  await Promise.all([writer.skipFirstMinutes(), reader.skipFirstMinutes()]);
  // The writer must have the reader's push token before the reader's app is frozen.
  await reader.runBackgroundTask();
  await writer.runBackgroundTask();
  await Promise.all([writer.open("/notes"), reader.show("home")]);
}
