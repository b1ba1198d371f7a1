import { Mutex } from "async-mutex";

import { createAppStore } from "@/adapters/ios/appStore";
import { NoteListeners } from "@/adapters/NoteListeners";
import type { Bytes } from "@/domain/bytes";
import { type Day, dayAt, type Instant } from "@/domain/calendar";
import type { Plan } from "@/domain/records/model";
import type { Belongings } from "@/domain/sharing/carryOver";
import type { Billing } from "@/services/Billing";
import type { Clock } from "@/services/Clock";
import type { FileStore } from "@/services/FileStore";
import type { Push } from "@/services/PushGateway";
import { catchUp } from "@/store/catchUp";
import { createInvite } from "@/store/lifecycle/invite";
import { acceptInvite, lookUpInvite } from "@/store/lifecycle/join";
import { checkStore } from "@/store/plus/thunks";
import { selectInvite } from "@/store/sharing/selectors";
import type { Dispatch } from "@/store/types";
import { carriedNote } from "@sincewe/protocol/push";

import { AppProcess } from "./AppProcess";
import { assembleServices, type Hardware } from "./assembleServices";
import { pretendClock, type TrueTime } from "./clock";
import { Disk } from "./Disk";
import { filesOn } from "./files";
import { instantOf, type Moment } from "./moments";
import { runNotificationExtension } from "./notificationExtension";
import { dismissAlert, runReminders, showAlert } from "./notifications";
import { reportFullCloud } from "./offline";
import {
  type Album,
  type PhoneSettings,
  type SystemState,
  remember,
  type Screen,
  type System,
} from "./state";
import { pretendStoreKit } from "./systemServices";
import type { FakeStoreKit } from "../billing/FakeStoreKit";

/** The operating system of a phone that isn't there: it runs the app, and obeys a few controls. */
export class PretendPhone {
  readonly billing: Billing;
  readonly clock: Clock;
  readonly disk: Disk;
  /** The widgets' container, readable with the app closed. */
  readonly widgetFiles: FileStore;
  readonly noteListeners = new NoteListeners();
  protected process: AppProcess | null = null;
  private readonly storeKit: FakeStoreKit;
  private readonly backgroundTasks = new Mutex();
  private headlessTasks = 0;
  private switchedOff = false;

  constructor(
    readonly system: System,
    trueTime: TrueTime,
    protected readonly hardware: Hardware,
  ) {
    this.clock = pretendClock(system, trueTime);
    this.storeKit = pretendStoreKit(system, this.clock);
    // Android can't sell Plus, as in a release, but a test may still grant it.
    this.billing = { ...createAppStore(this.storeKit), canSell: system.get().platform === "ios" };
    this.disk = new Disk(system);
    this.widgetFiles = filesOn(hardware.volumes.widgets);
    runReminders(system, this.clock);
    reportFullCloud(system, hardware);
    // Android starts the app for a new time zone. An iPhone moves its reminders by itself.
    system.watch(
      ({ timeZone }) => timeZone,
      () => {
        if (system.get().platform === "android") void this.runBackgroundTask();
      },
    );
    system.subscribe(() => {
      const { online, waitingPushes } = system.get();
      if (!online || waitingPushes.length === 0) return;
      system.set({ waitingPushes: [] });
      for (const push of waitingPushes) void this.receivePush(push);
    });
  }

  get dispatch(): Dispatch {
    return this.running().store.dispatch;
  }

  /** The phone's settings, and what the app has asked of it. */
  inspect(): SystemState {
    return this.system.get();
  }

  /** A new platform or cloud account counts from the next launch. */
  set(settings: Partial<PhoneSettings>): void {
    this.system.set(settings);
  }

  now(): Instant {
    return this.clock.now();
  }

  today(): Day {
    return dayAt(this.now(), this.clock.timeZone());
  }

  /** Sets this phone's clock alone. */
  setClock(moment: Moment): void {
    const { clockSkew, timeZone } = this.inspect();
    this.set({ clockSkew: clockSkew + instantOf(moment, timeZone) - this.now() });
  }

  emptyKeychain(): void {
    this.system.set({ keychain: {} });
  }

  /** The store sells a plan, and the app learns of it only when it next asks. */
  buyElsewhere(plan: Plan): void {
    this.storeKit.sell(plan);
  }

  async grantPlus(plan: Plan): Promise<void> {
    this.buyElsewhere(plan);
    await this.dispatch(checkStore());
  }

  /** Makes an invite, and gives its code. */
  async invite(nickname: string): Promise<string> {
    await this.dispatch(createInvite({ nickname }));
    return selectInvite(this.running().store.getState())!.code;
  }

  async join(code: string, nickname: string, belongings?: Belongings): Promise<void> {
    const invite = await this.dispatch(lookUpInvite(code));
    await this.dispatch(acceptInvite(invite, { nickname, belongings }));
  }

  atStore(event: "approvePending" | "stopRenewing" | "refund"): void {
    this.storeKit[event]();
  }

  /** Brings the app on screen, and launches it first if it is closed. */
  async open(): Promise<void> {
    this.system.set({ screen: "app", appOpen: true });
    const { store, death } = this.run();
    await Promise.race([store.ready, death]);
  }

  /** Leaves the app running in the background, if it is open. */
  show(screen: Exclude<Screen, "app">): void {
    this.system.set({ screen });
  }

  /** Kills the app with no warning. */
  close(): void {
    this.kill();
    const { screen } = this.inspect();
    this.system.set({ appOpen: false, screen: screen === "app" ? "home" : screen });
  }

  /** Kills the app, and lets no waiting task wake it. */
  switchOff(): void {
    this.switchedOff = true;
    this.kill();
  }

  /** Works with the app closed too, and then leaves it closed. */
  runBackgroundTask(): Promise<void> {
    return this.backgroundTasks.runExclusive(() =>
      this.runHeadless(() => this.dispatch(catchUp())),
    );
  }

  async receivePush(push: Push): Promise<void> {
    const { online, platform, pushDistributor, pushToken, waitingPushes } = this.inspect();
    if (push.token !== pushToken) return;
    if (!online) {
      this.system.set({ waitingPushes: platform === "ios" ? [push] : [...waitingPushes, push] });
    } else if (platform === "ios") {
      await this.receiveApplePush(push);
    } else if (pushDistributor) {
      await this.runHeadless(() => this.noteListeners.deliver(carriedNote(push)));
    }
  }

  /** Taps a notification that is showing; the newest, unless an id is given. */
  async tapAlert(id?: string): Promise<void> {
    const alert = this.inspect().alerts.findLast((shown) => id === undefined || shown.id === id);
    if (!alert) throw new Error("No such notification is showing");
    dismissAlert(this.system, alert.id);
    this.system.set({ tappedRoute: alert.route });
    await this.open();
  }

  /** The images that the app has saved to Photos or handed to the share sheet, oldest first. */
  async images(album: Album): Promise<Bytes[]> {
    const volume = this.hardware.volumes[album];
    const images = await Promise.all((await volume.names()).map((name) => volume.get(name)));
    return images.filter((image) => image !== undefined);
  }

  protected running(): AppProcess {
    if (!this.process) throw new Error("The app is closed: open it first");
    return this.process;
  }

  protected run(): AppProcess {
    return (this.process ??= new AppProcess(assembleServices(this.hardware, this)));
  }

  private async receiveApplePush(push: Push): Promise<void> {
    const { screen, wakesForPush } = this.inspect();
    if (push.alert && screen !== "app") {
      const tools = { cipher: this.hardware.services.cipher, files: this.widgetFiles };
      showAlert(this.system, await runNotificationExtension(push, this.inspect(), tools));
      remember(this.system, "widgetReloads", this.now());
    }
    if (push.alert || !wakesForPush) return;
    await this.runHeadless(async () => {
      const note = carriedNote(push);
      if (note) await this.noteListeners.deliver(note);
      await this.runBackgroundTask();
    });
  }

  /** Starts a closed app with no screen, and ends it again once the last such task is done. */
  private async runHeadless(task: () => Promise<void>): Promise<void> {
    if (this.switchedOff) return;
    const process = this.run();
    const { store, death, freezer } = process;
    const done = store.ready.then(() => (this.process === process ? task() : undefined));
    this.headlessTasks++;
    try {
      await freezer.keepAwake(() => Promise.race([done, death]));
    } finally {
      if (--this.headlessTasks === 0 && !this.inspect().appOpen) this.kill();
    }
  }

  private kill(): void {
    this.process?.kill();
    this.process = null;
  }
}
