interface Memoized<Owner, Args extends unknown[], Value> {
  (owner: Owner, ...args: Args): Value;
  forget(owner: Owner): void;
}

/** One value for each owner, such as a store, for as long as it lives. A failed read is tried again. */
export function memoize<Owner extends object, Args extends unknown[], Value>(
  create: (owner: Owner, ...args: Args) => Value,
): Memoized<Owner, Args, Value> {
  const values = new WeakMap<Owner, Value>();
  const forget = (owner: Owner): void => void values.delete(owner);

  function valueFor(owner: Owner, ...args: Args): Value {
    const known = values.get(owner);
    if (known !== undefined) return known;
    const value = create(owner, ...args);
    values.set(owner, value);
    // The caller gets the failure.
    if (value instanceof Promise) value.catch(() => forget(owner));
    return value;
  }

  return Object.assign(valueFor, { forget });
}
