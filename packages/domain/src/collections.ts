/** Removes `value` if `values` has it, and appends it otherwise. */
export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/** `Map.groupBy`, which Hermes and Node 20 lack. Keeps the order of `values`. */
export function groupBy<Value, Key>(
  values: Value[],
  getKey: (value: Value) => Key,
): Map<Key, [Value, ...Value[]]> {
  const groups = new Map<Key, [Value, ...Value[]]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}
