/** A code that has been out of view this long counts as shown anew. */
const GONE_AFTER_MS = 1500;

/**
 * Turns camera frames into scans. A code counts once two frames agree on it, which drops stray misreads,
 * and not again while it stays in view.
 */
export function steadyReader(): (code: string, now: number) => boolean {
  const inView = new Map<string, { frames: number; seenAt: number }>();
  return (code, now) => {
    for (const [other, { seenAt }] of inView) if (now - seenAt > GONE_AFTER_MS) inView.delete(other);
    const frames = (inView.get(code)?.frames ?? 0) + 1;
    inView.set(code, { frames, seenAt: now });
    return frames === 2;
  };
}
