/**
 * Returns a getter that calls `create` once for each owner object. It gives a database its prepared statements, and
 * the app services a feature's long-lived object, without a module-level singleton. A thrown error is not cached.
 */
export function memoizeByOwner<Owner extends object, Value extends object>(
  create: (owner: Owner) => Value,
): (owner: Owner) => Value {
  const valuesByOwner = new WeakMap<Owner, Value>();
  return owner => {
    const value = valuesByOwner.get(owner) ?? create(owner);
    valuesByOwner.set(owner, value);
    return value;
  };
}
