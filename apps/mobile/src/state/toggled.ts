/** A copy of `ids` in which `id` has been ticked or unticked. */
export function toggled(ids: ReadonlySet<string> | null, id: string): Set<string> {
  const after = new Set(ids);
  if (!after.delete(id)) after.add(id);
  return after;
}
