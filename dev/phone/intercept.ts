export type Method = (...args: unknown[]) => unknown;

/** The same service, with each call of a method passing through `around`. */
export function intercept<Service extends object>(
  service: Service,
  around: (call: Method, args: unknown[], method: keyof Service) => unknown,
): Service {
  return new Proxy(service, {
    get(target, name) {
      const member: unknown = Reflect.get(target, name);
      if (typeof member !== "function") return member;
      const call = (member as Method).bind(target);
      return (...args: unknown[]) => around(call, args, name as keyof Service);
    },
  });
}
