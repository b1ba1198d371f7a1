import type { Services } from "@/services/Services";
import type { AppStore } from "@/store/createStore";
import type { State } from "@/store/types";

import type { TestHardware } from "./testHardware";
import type { TrueTime } from "../phone/clock";
import { PretendPhone } from "../phone/PretendPhone";
import type { System } from "../phone/state";
import type { MemoryRelayClient } from "../relay/MemoryRelayClient";

/** A phone in Node: the app's real store on services that live in memory. */
export class TestPhone extends PretendPhone {
  onCloudCall?: (method: string) => void;

  constructor(
    system: System,
    trueTime: TrueTime,
    override readonly hardware: TestHardware,
    /** This phone's line to the relay, with its faults. */
    readonly relay: MemoryRelayClient,
  ) {
    super(system, trueTime, hardware);
  }

  get store(): AppStore {
    return this.running().store;
  }

  get services(): Services {
    return this.running().services;
  }

  get isBusy(): boolean {
    return Boolean(this.process?.unanswered);
  }

  select<Value>(selector: (state: State) => Value): Value {
    return selector(this.store.getState());
  }

  /** Kills the app, and launches it again on the same storage. */
  restart(): Promise<void> {
    this.close();
    return this.open();
  }

  /** The app dies just before its `nth` write from now. Resolves when it does. */
  crashAtWrite(nth: number): Promise<void> {
    return this.disk.failWrite(nth, () => this.close());
  }

  /** The app dies as its `nth` cloud call from now is carried out, and never hears the answer. */
  crashAtCloudCall(nth: number): void {
    let calls = 0;
    this.onCloudCall = () => {
      if ((calls += 1) === nth) this.close();
    };
  }

  cancelCrashes(): void {
    this.disk.cancelFaults();
    this.onCloudCall = undefined;
  }

  /** The keychain outlives the app. `open` then starts a fresh install. */
  uninstall(): void {
    this.close();
    const { values, files, widgetFiles } = this.hardware;
    for (const storage of [values, files, widgetFiles]) storage.clear();
  }

  whenClosed(): Promise<void> {
    return this.process?.death ?? Promise.resolve();
  }

  /** What the user chooses when the app next asks for a file. */
  willPickFile(file: File): void {
    this.hardware.filesToPick.push(file);
  }
}
