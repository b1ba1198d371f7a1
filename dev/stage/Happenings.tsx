import type { ReactElement } from "react";

import { partnerOf } from "./couple";
import { KeptImage } from "./KeptImage";
import type { PhoneLink } from "./PhoneLink";
import { useSystemState } from "./useSystemState";

/** What the app has handed to the phone, which a real one would show in its own sheets and apps. */
export function Happenings({ link }: { link: PhoneLink }): ReactElement {
  const { phone } = link;
  const state = useSystemState(link);
  const partner = partnerOf(link);
  const { subscription, ownsLifetime, awaitingApproval } = state.storeAccount;
  const bought = ownsLifetime ? "lifetime" : subscription?.plan;
  const [reminder] = state.scheduled;
  const sharedLink = /http\S+/.exec(state.sharedTexts.at(-1) ?? "")?.[0];
  const openedLink = state.openedLinks.at(-1);
  const album = state.keptImages.at(-1);

  const entries: Record<string, ReactElement | string | number | null | undefined> = {
    [`Next reminder, on ${reminder?.day}`]: reminder?.title,
    "Store account": (bought ?? awaitingApproval) && (
      <span className="actions">
        {awaitingApproval && action("Approve", () => phone.atStore("approvePending"))}
        {subscription?.renewsAs &&
          action(`Cancel ${subscription.plan}`, () => phone.atStore("stopRenewing"))}
        {bought && action("Refund", () => phone.atStore("refund"))}
      </span>
    ),
    "Shared link": sharedLink && (
      <span className="actions">
        {action(`Open on ${partner.letter}`, () =>
          partner.phone.open(sharedLink.replace(new URL(sharedLink).origin, "")),
        )}
        {action(`Scan with ${partner.letter}`, () => partner.phone.set({ cameraSees: sharedLink }))}
      </span>
    ),
    [album === "saved" ? "Saved to Photos" : "Shared image"]: album && (
      <KeptImage key={state.keptImages.length} link={link} album={album} />
    ),
    Opened:
      openedLink &&
      (openedLink.startsWith("http") ? (
        <a href={openedLink} target="_blank" rel="noreferrer">
          {openedLink}
        </a>
      ) : (
        "The phone's settings, which are below"
      )),
    "Rating prompts": state.ratingRequests.length,
    "Last error, whole in the console": state.errors.at(-1)?.split("\n")[0],
  };

  return (
    <dl className="group">
      {Object.entries(entries)
        .filter(([, entry]) => entry)
        .map(([title, entry]) => (
          <div key={title}>
            <dt>{title}</dt>
            <dd>{entry}</dd>
          </div>
        ))}
    </dl>
  );
}

function action(label: string, work: () => Promise<void>): ReactElement {
  return <button onClick={() => void work()}>{label}</button>;
}
