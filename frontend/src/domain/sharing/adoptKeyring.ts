import type { Keyring, PairingState, Task } from "./pairingState";
import { transition } from "./transition";
import { type Stamp, ZERO_STAMP } from "../records/stamp";

interface Situation {
  account: string;
  at: Stamp;
  /** The phone's own counter stays in use, and so its own pairing does. */
  keepsOwn: boolean;
}

/**
 * Joins a phone's keyring with the one in its cloud. One pairing goes on. If the other is with someone
 * else, that person is owed a leave notice, and so is everyone who was owed anything by either keyring.
 */
export function adoptKeyring(
  ours: Keyring,
  theirs: Keyring,
  situation: Situation,
): Keyring & { queue: Task[] } {
  const [own, clouds] = [ours.pairing, theirs.pairing];
  const isSame =
    "copyId" in own &&
    "copyId" in clouds &&
    (subjectOf(own) === subjectOf(clouds) || isJoinOf(own, clouds) || isJoinOf(clouds, own));
  // The cloud may have been full or out of reach while this phone went further.
  const hasLeftSinceJoining =
    clouds.stage === "joining" &&
    ours.tasks.some((task) => task.kind === "leave" && task.membership.copyId === clouds.copyId);
  const isFurther =
    hasLeftSinceJoining ||
    (isSame && own.stage === "paired") ||
    ours.tasks.some((task) => subjectOf(task) === subjectOf(clouds));
  const [pairing, other] = situation.keepsOwn || isFurther ? [own, clouds] : [clouds, own];

  // A pairing of this account's has been ended by another phone, so nothing that came since is owed.
  const at = "account" in other && other.account !== situation.account ? situation.at : ZERO_STAMP;
  const isNew = (task: Task, known: Task[]): boolean =>
    !known.some((each) => subjectOf(each) === subjectOf(task));
  const tasks = [...theirs.tasks, ...ours.tasks.filter((task) => isNew(task, theirs.tasks))].filter(
    (task) => subjectOf(task) !== subjectOf(pairing),
  );
  const ending =
    isSame || hasLeftSinceJoining ? [] : transition(other, { type: "ended", at }).tasks;
  return { pairing, tasks, queue: ending.filter((task) => isNew(task, tasks)) };
}

function isJoinOf(joining: PairingState, pairing: PairingState): boolean {
  return (
    joining.stage === "joining" && pairing.stage === "paired" && joining.copyId === pairing.copyId
  );
}

/** The same for a pairing, an invite or a join, and for the task that ends it. */
function subjectOf(part: PairingState | Task): string {
  if ("channel" in part) return part.channel.sharedId;
  if ("ticket" in part) return part.ticket.secret;
  if ("membership" in part) return part.membership.channel.sharedId;
  if ("joining" in part) return subjectOf(part.joining);
  return "invite" in part && part.invite ? subjectOf(part.invite) : JSON.stringify(part);
}
