/** A path from an item back to itself, if any can be reached from `starts`. It keeps its own stack, so depth is no limit. */
export function findCycle(
  starts: readonly string[],
  partsOf: (itemId: string) => readonly string[],
): string[] | undefined {
  const cleared = new Set<string>();
  const path = new Set<string>();
  const stack: { itemId?: string; left: string[] }[] = [{ left: [...starts] }];
  for (let top = stack.at(-1); top; top = stack.at(-1)) {
    const part = top.left.pop();
    if (part === undefined) {
      stack.pop();
      if (top.itemId && path.delete(top.itemId)) cleared.add(top.itemId);
    } else if (path.has(part)) {
      const walked = [...path];
      return [...walked.slice(walked.indexOf(part)), part];
    } else if (!cleared.has(part)) {
      path.add(part);
      stack.push({ itemId: part, left: [...partsOf(part)] });
    }
  }
  return undefined;
}
