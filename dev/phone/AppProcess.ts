import type { Services } from "@/services/Services";
import type { Unsubscribe } from "@/services/Unsubscribe";
import { storeFor } from "@/store/createStore";

import { intercept, type Method } from "./intercept";

/** These hold nothing that could outlive a process. */
const INERT = ["serverUrl", "pickers", "qr", "random", "haptics"];

/** These answer at once, and so also after death. */
const INSTANT = ["now", "timeZone", "locale", "isOnline", "isOnScreen"];

/**
 * One run of the app. JavaScript can't stop code that is under way, so once the process is killed
 * its services do nothing and never answer.
 */
export class AppProcess {
  readonly services: Services;
  readonly store: ReturnType<typeof storeFor>;
  readonly death: Promise<void>;
  /** The calls that have yet to answer, apart from the app store's, which may never. */
  unanswered = 0;
  private alive = true;
  private readonly atDeath: Unsubscribe[] = [];

  constructor(services: Services) {
    const mortal = Object.entries(services).map(([name, service]: [string, object]) => [
      name,
      INERT.includes(name)
        ? service
        : intercept(service, (call, args, method) => this.serve(name, method, call, args)),
    ]);
    this.death = new Promise((resolve) => this.atDeath.push(resolve));
    this.atDeath.push(() => services.relay.disconnect());
    this.services = Object.fromEntries(mortal) as Services;
    this.store = storeFor(this.services);
  }

  kill(): void {
    this.alive = false;
    this.store.close();
    for (const end of this.atDeath) end();
  }

  private serve(service: string, method: string, call: Method, args: unknown[]): unknown {
    if (!this.alive && method.startsWith("on")) return () => undefined;
    if (!this.alive && !INSTANT.includes(method)) return never();
    const result = call(...args);
    if (typeof result === "function") this.atDeath.push(result as Unsubscribe);
    if (!(result instanceof Promise)) return result;

    const weight = service === "billing" ? 0 : 1;
    this.unanswered += weight;
    return result.finally(() => {
      this.unanswered -= weight;
      return this.alive ? undefined : never();
    });
  }
}

function never(): unknown {
  return new Promise(() => undefined);
}
