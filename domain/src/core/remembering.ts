const MOST_KEPT = 5000;

/** Keeps a pure function's answers. Keys may come from users without end, so it forgets them all when it is full. */
export function remembering<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    let value = known.get(key);
    if (value !== undefined) return value;
    if (known.size >= MOST_KEPT) known.clear();
    known.set(key, (value = compute(key)));
    return value;
  };
}
