import { Problem } from "@/domain/Problem";
import type { Belongings } from "@/domain/sharing/carryOver";
import { addFromBackup } from "@/store/backup/importBackup";
import { bringBackCounter, startCounter } from "@/store/lifecycle/counters";
import { cancelInvite, createInvite } from "@/store/lifecycle/invite";
import { stopJoining } from "@/store/lifecycle/join";
import { leaveSharing, deleteAllData } from "@/store/lifecycle/leave";
import { replaceCloudCounter, restoreFromCloud, uploadAgain } from "@/store/lifecycle/restore";
import { confirmSamePartner, selectAsksAboutEarlierThread } from "@/store/notes/earlierThread";
import { selectCounter, selectRoot } from "@/store/records/selectors";
import {
  selectChannel,
  selectFormerPartner,
  selectInvite,
  selectJoining,
} from "@/store/sharing/selectors";
import { UNREADABLE_COPY } from "@/store/sync/adoptCatalog";
import { selectSyncOutcome } from "@/store/sync/slice";
import { syncNow } from "@/store/sync/syncNow";

import { pick, type Step } from "./everydaySteps";
import { marksOn, shownOn } from "./marks";
import type { Person, Simulation } from "./Simulation";
import { exportFile, importFile, openFile } from "../testing/backups";

/** Goes through both phones' forms as their screens would lead two people. */
async function pairUp(
  simulation: Simulation,
  [inviter, joiner]: [Person, Person],
  choice: number,
): Promise<void> {
  async function pickFor(from: Person, to: Person): Promise<Belongings> {
    const brings = choice % 4 >= 2;
    const { dates, ...shown } = await shownOn(from.phone);
    const photos = shown.photos.filter(({ mark }) => mark !== "missing");
    for (const { mark } of brings ? [...photos, ...dates] : []) {
      simulation.items.get(mark)?.owners.add(from);
      simulation.items.get(mark)?.audience.add(to);
    }
    const idsOf = (items: { id: string }[]): string[] => (brings ? items.map(({ id }) => id) : []);
    return { startDate: null, photos: idsOf(photos), dates: idsOf(dates) };
  }

  let code = "";
  const { phone } = inviter;
  await simulation.use(phone, async () => {
    if (!phone.select(selectCounter)) return;
    const former = phone.select(selectFormerPartner);
    const isNew = former !== null && former.nickname !== joiner.name;
    const afresh = isNew ? await pickFor(inviter, joiner) : undefined;
    await phone.dispatch(createInvite({ nickname: inviter.name, afresh }));
    const invite = phone.select(selectInvite);
    if (!invite) return;
    code = invite.code;
    const people: [Person, Person] = [inviter, joiner];
    simulation.couples.set(invite.channel.sharedId, {
      people,
      inviteId: invite.ticket.id,
      step: simulation.step,
      leaver: null,
      mayHaveLeft: new Set(),
      isCutOff: false,
    });
    for (const { owners, audience } of afresh ? [] : simulation.items.values()) {
      if (owners.has(inviter)) audience.add(joiner);
    }
  });
  if (!code) return;
  await simulation.use(joiner.phone, async () =>
    joiner.phone.join(code, joiner.name, await pickFor(joiner, inviter)),
  );
}

/** Runs a command that ends whatever sharing this person is in. */
function ending(command: (person: Person, simulation: Simulation) => unknown): Step {
  return (simulation, person) =>
    simulation.use(person.phone, async () => {
      const { phone } = person;
      const joining = phone.select(selectJoining);
      const couple = joining
        ? [...simulation.couples.values()].find(({ inviteId }) => inviteId === joining.ticket.id)
        : simulation.couples.get(phone.select(selectChannel)?.sharedId ?? "");
      couple?.mayHaveLeft.add(person);
      await command(person, simulation);
      if (couple && !phone.select(selectChannel)) couple.leaver ??= person;
    });
}

/** What is now on no phone, and in no cloud that a phone vouched for, is lost through no fault of ours. */
function writeOffLosses({ items, people, couples, step }: Simulation, loser: Person): void {
  loser.lostAt = step;
  for (const couple of loser.unhealed.size === 2 ? couples.values() : []) {
    couple.isCutOff ||= couple.people.includes(loser);
  }
  const holdings = people.flatMap(({ phone, synced }) => [marksOn(phone), synced]);
  for (const item of items.values()) {
    item.mayBeGone ||= !holdings.some((marks) => marks.has(item.mark));
  }
  const held = marksOn(loser.phone);
  loser.kept = new Set([...loser.kept].filter((mark) => held.has(mark) || loser.synced.has(mark)));
}

/** A cloud that was emptied in the middle of a sync can be left with an index and nothing else. */
async function restoreOrReplace({ phone, hasLostCloud }: Person): Promise<void> {
  try {
    await phone.dispatch(restoreFromCloud());
  } catch (error) {
    const isUnreadable = error instanceof Problem && error.words === UNREADABLE_COPY;
    if (!isUnreadable || !hasLostCloud) throw error;
    if (!phone.select(selectCounter))
      await phone.dispatch(startCounter({ startDate: "2020-01-01" }));
    await phone.dispatch(replaceCloudCounter());
  }
}

/** Answers what a phone asks about its cloud, as someone who wants their counter would. */
export function answerCloudQuestions(simulation: Simulation, person: Person): Promise<boolean> {
  const { phone } = person;
  return simulation.use(phone, async () => {
    await phone.dispatch(syncNow());
    const { status } = phone.select(selectSyncOutcome);
    if (status === "other_counter" || status === "replaced") await restoreOrReplace(person);
    if (status === "copy_gone") await phone.dispatch(uploadAgain());
    if (status === "synced" && !phone.select(selectCounter) && !phone.select(selectJoining)) {
      await phone.dispatch(startCounter({ startDate: "2020-01-01" }));
    }
    if (phone.select(selectSyncOutcome).status === "synced") person.unhealed.clear();
  });
}

function startOver(simulation: Simulation, person: Person): Promise<boolean> {
  person.movedAt = simulation.step;
  person.unhealed.add("phone");
  writeOffLosses(simulation, person);
  return answerCloudQuestions(simulation, person);
}

export const LIFE_STEPS = {
  pair(simulation, inviter, choice) {
    const others = simulation.people.filter((person) => person !== inviter);
    return pairUp(simulation, [inviter, pick(others, choice) ?? inviter], choice);
  },
  leave: ending(({ phone }) => phone.dispatch(leaveSharing())),
  cancelInvite: ending(({ phone }) => phone.dispatch(cancelInvite())),
  stopJoining: ending(({ phone }) => phone.dispatch(stopJoining())),
  deleteAll: ending(async (person, simulation) => {
    person.kept.clear();
    person.synced.clear();
    person.unhealed.add("cloud");
    person.lostAt = simulation.step;
    await person.phone.dispatch(deleteAllData());
    await person.phone.dispatch(startCounter({ startDate: "2020-01-01" }));
  }),

  bringBackEarlierCounter: ending(async ({ phone }) => {
    const [copy] = phone.select(selectRoot).earlier;
    if (copy) await phone.dispatch(bringBackCounter(copy));
  }),

  exportBackup: (simulation, person) =>
    simulation.use(person.phone, async () => {
      if (person.phone.select(selectCounter)) person.backup = await exportFile(person.phone);
    }),
  importBackup: ending(({ phone, backup }) => backup && importFile(phone, backup)),
  addFromBackup: (simulation, { phone, backup }) =>
    backup &&
    simulation.use(phone, async () => {
      if (!phone.select(selectCounter)) return;
      // It brings back what has been deleted since.
      simulation.amendments = simulation.amendments.filter(({ kind }) => kind !== "delete");
      await phone.dispatch(addFromBackup(await openFile(phone, backup)));
    }),
  confirmSamePartner: (simulation, { phone }) =>
    simulation.use(phone, async () => {
      if (phone.select(selectAsksAboutEarlierThread)) await phone.dispatch(confirmSamePartner());
    }),

  async changePhone(simulation, person, choice) {
    const { phone: old, name } = person;
    const staysOn = choice % 2 === 1;
    // Two people's old phones at once would make five in all.
    for (const each of staysOn ? simulation.people : [person]) {
      each.oldPhone?.switchOff();
      each.oldPhone = null;
    }
    if (staysOn) person.oldPhone = old;
    else old.switchOff();
    person.phone = await simulation.newPhone({ cloudAccount: name, cloud: old.inspect().cloud });
    await startOver(simulation, person);
  },
  async reinstall(simulation, person) {
    person.phone.uninstall();
    await startOver(simulation, person);
  },

  answerCloudQuestions,

  loseCloud(simulation, person) {
    simulation.world.through.emptyPrivateSpace(person.name);
    person.hasLostCloud = true;
    person.synced.clear();
    person.unhealed.add("cloud");
    writeOffLosses(simulation, person);
  },
} satisfies Record<string, Step>;
