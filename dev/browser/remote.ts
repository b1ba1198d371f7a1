import type { BrowserPhone } from "./BrowserPhone";
import type { SystemState, System } from "../phone/state";

/** The two-phone page lives here, so that its frames on subdomains each get storage of their own. */
export const STAGE_HOST = "app.localhost";

/** A browser phone's methods, called from outside its page. */
export type RemotePhone = {
  [Name in keyof BrowserPhone]: BrowserPhone[Name] extends (...args: infer Args) => infer Result
    ? (...args: Args) => Promise<Awaited<Result>>
    : never;
};

export interface Call {
  method: string;
  args: unknown[];
}

/** Whatever `own` lacks becomes a call, which `send` carries to the phone. */
export function remotePhone<Own extends object>(
  send: (call: Call) => Promise<unknown>,
  own: Own,
): Own & RemotePhone {
  return new Proxy(own, {
    get: (target, method) =>
      method in target || typeof method === "symbol" || method === "then"
        ? Reflect.get(target, method)
        : (...args: unknown[]) => send({ method, args }),
  }) as Own & RemotePhone;
}

/** Runs in the phone's page. Playwright sends it there as text, so it refers to nothing here. */
export function answer({ method, args }: Call): unknown {
  return Reflect.apply(Reflect.get(window.phone!, method) as () => unknown, window.phone, args);
}

/** What a framed phone tells the two-phone page. */
export type Report =
  | { state: SystemState; launched: boolean }
  | { callId: number; result?: unknown; failure?: string };

export function obeyStage(system: System): void {
  const stage = `http://${STAGE_HOST}:${location.port}`;
  const report = (message: Report): void => window.parent.postMessage(message, stage);
  const reportState = (): void => report({ state: system.get(), launched: Boolean(window.phone) });

  window.onmessage = async ({ origin, data }: MessageEvent<Call & { callId: number }>) => {
    if (origin !== stage) return;
    try {
      report({ callId: data.callId, result: await answer(data) });
    } catch (error) {
      report({ callId: data.callId, failure: (error as Error).message });
    }
  };
  system.subscribe(reportState);
  reportState();
}
