import type { BrowserPhone } from "./BrowserPhone";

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
