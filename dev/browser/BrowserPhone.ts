import { router } from "expo-router";

import type { Bytes } from "@/domain/bytes";
import type { Changes } from "@/domain/records/changes";
import { fillSlots } from "@/domain/widget/slots";
import type { Push } from "@/services/PushGateway";
import type { Services } from "@/services/Services";
import { endCelebration, leaveStep } from "@/store/onboarding/thunks";
import { saveChanges } from "@/store/records/thunks";
import type { State } from "@/store/types";
import { readCounterFace } from "@/store/widgets/readFaces";

import { browserHardware } from "./browserHardware";
import { obeyStage } from "./remote";
import { serverUrl } from "./serverUrl";
import { loadSystem, newBrowserState } from "./storage";
import { wallTime } from "./wallTime";
import type { Hardware } from "../phone/assembleServices";
import { PretendPhone } from "../phone/PretendPhone";
import type { PhoneSettings } from "../phone/state";
import type { CoupleName } from "../samples/couples";
import type { Seed } from "../samples/seedCounter";

declare global {
  interface Window {
    /** For tests, and for the browser's console. It is missing while the app launches. */
    phone?: BrowserPhone;
  }
}

/** The phone that this page is. Loading the page launches the app, unless it was left closed. */
export class BrowserPhone extends PretendPhone {
  constructor(system = loadSystem()) {
    super(system, wallTime, browserHardware(system));
    const { notch, appOpen } = this.inspect();
    document.documentElement.classList.toggle("notch", notch);
    system.watch(
      ({ errors }) => errors,
      (errors) => console.warn(errors.at(-1)),
    );
    new EventSource(`${serverUrl}/dev/pushes`).onmessage = ({ data }) =>
      this.receivePush(JSON.parse(data as string) as Push);
    void Promise.resolve(appOpen && this.run().store.ready).then(() => {
      window.phone = this;
      if (window.parent !== window) obeyStage(system);
    });
  }

  /** Null while the app is closed, even if a background task is running. */
  appServices(): Services | null {
    return (this.inspect().appOpen && this.process?.services) || null;
  }

  /** With a route, it is like following a link. A closed app starts cold, on a fresh page. */
  override async open(route?: string): Promise<void> {
    if (!this.inspect().appOpen) return this.restart(route);
    await super.open();
    if (route) router.navigate(route);
  }

  restart(route = "/"): void {
    this.switchOff();
    delete window.phone;
    this.system.set({ screen: "app", appOpen: true });
    history.replaceState(null, "", route);
    location.reload();
  }

  /** Becomes a new phone on a new cloud account. */
  async replace(settings: Partial<PhoneSettings>): Promise<void> {
    this.switchOff();
    this.close();
    const volumes = Object.values(this.hardware.volumes);
    await Promise.all(volumes.map(async (volume) => volume.delete(await volume.names())));
    localStorage.clear();
    this.system.set({ ...newBrowserState(), ...settings });
    this.restart();
  }

  storeState(): State | undefined {
    return this.process?.store.getState();
  }

  /** Every file on a volume, by name. */
  async files(where: keyof Hardware["volumes"]): Promise<Record<string, Bytes | undefined>> {
    const volume = this.hardware.volumes[where];
    const files = (await volume.names()).map(
      async (name) => [name, await volume.get(name)] as const,
    );
    return Object.fromEntries(await Promise.all(files));
  }

  /** When the small widget, on being reloaded, first says these words. The app stays on screen. */
  whenWidgetSays(words: string): Promise<number> {
    return new Promise((resolve, reject) => {
      const look = async (): Promise<void> => {
        const { scene, slots } = await readCounterFace(this.widgetFiles, this.today(), "small");
        if (!fillSlots(scene.label, slots).includes(words)) return;
        stop();
        resolve(Date.now());
      };
      const stop = this.system.watch(
        ({ widgetReloads }) => widgetReloads,
        () => void look().catch(reject),
      );
    });
  }

  saveChanges(changes: Changes): Promise<void> {
    return this.dispatch(saveChanges(changes));
  }

  /** Goes past the steps and the celebration that follow a pairing. */
  async skipFirstMinutes(): Promise<void> {
    const skips = [leaveStep("notifications"), leaveStep("widget"), endCelebration()];
    await Promise.all(skips.map((skip) => this.dispatch(skip)));
  }

  async seedCounter(seed: Seed): Promise<void> {
    const { seedCounter } = await import("../samples/seedCounter");
    await this.dispatch(seedCounter(seed));
  }

  async loadCouple(name: CoupleName): Promise<void> {
    const { COUPLES } = await import("../samples/couples");
    const { counter, plus } = COUPLES[name].on(this.today());
    await this.seedCounter(counter);
    if (plus) await this.grantPlus(plus);
  }
}
