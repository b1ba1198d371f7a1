import type { Services } from "@/services/Services";
import type { Unsubscribe } from "@/services/Unsubscribe";
import { storeFor } from "@/store/createStore";

import { Freezer } from "./Freezer";
import { intercept, type Method } from "./intercept";

/** These hold nothing that could outlive a process. */
const INERT = ["serverUrl", "pickers", "qr", "random", "haptics"];

/** These answer at once, and so also after death. */
const INSTANT = ["now", "timeZone", "locale", "isOnline", "isOnScreen"];

/**
 * One run of the app. JavaScript can't stop code that is under way, so a frozen process waits at
 * its next call to a service, and a killed one never gets an answer.
 */
export class AppProcess {
  readonly services: Services;
  readonly store: ReturnType<typeof storeFor>;
  readonly death: Promise<void>;
  readonly freezer: Freezer;
  /** The calls that have yet to answer, apart from the app store's, which may never. */
  unanswered = 0;
  private alive = true;
  private readonly atDeath: Unsubscribe[] = [];

  constructor(services: Services) {
    const mortal = Object.fromEntries(
      Object.entries(services).map(([name, service]: [string, object]) => [
        name,
        INERT.includes(name)
          ? service
          : intercept(service, (call, args, method) => this.serve(name, method, call, args)),
      ]),
    ) as unknown as Services;
    this.freezer = new Freezer(services.lifecycle);
    this.death = new Promise((resolve) => this.atDeath.push(resolve));
    this.atDeath.push(() => services.relay.disconnect(), this.freezer.stop);
    const lifecycle = { ...mortal.lifecycle, finishInBackground: this.freezer.keepAwake };
    this.services = { ...mortal, lifecycle };
    this.store = storeFor(this.services);
  }

  kill(): void {
    this.alive = false;
    this.store.close();
    for (const end of this.atDeath) end();
  }

  private serve(service: string, method: string, call: Method, args: unknown[]): unknown {
    const subscribes = method.startsWith("on");
    if (INSTANT.includes(method)) return call(...args);
    if (!this.alive) return subscribes ? () => undefined : never();
    const { thaw } = this.freezer;
    if (thaw && !subscribes) return thaw.then(() => this.serve(service, method, call, args));

    const result = call(...args);
    if (typeof result === "function") this.atDeath.push(result as Unsubscribe);
    if (!(result instanceof Promise)) return result;

    const weight = service === "billing" ? 0 : 1;
    this.unanswered += weight;
    return result.finally(async () => {
      this.unanswered -= weight;
      await this.freezer.thaw;
      if (!this.alive) await never();
    });
  }
}

function never(): Promise<never> {
  return new Promise(() => undefined);
}
