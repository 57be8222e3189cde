/** Keeps the `fields` that differ from `original`, so that a save leaves alone what another phone changed meanwhile. */
export function pickChangedFields<Fields extends object>(
  fields: Fields,
  original: NoInfer<Fields>,
): Partial<Fields> {
  const entries = Object.entries(fields).filter(([name, value]) => value !== original[name as keyof Fields]);
  return Object.fromEntries(entries) as Partial<Fields>;
}
