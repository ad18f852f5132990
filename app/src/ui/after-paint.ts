import { Platform } from 'react-native';

let hasJustPainted = false;

/**
 * Lets a browser show that a control was pressed before the work that it starts, which could take several frames.
 * A phone draws on a thread of its own, so there the work starts at once.
 */
export function afterPaint(work: () => void): void {
  if (Platform.OS !== 'web' || hasJustPainted) return work();
  requestAnimationFrame(() =>
    setTimeout(() => {
      hasJustPainted = true;
      try {
        work();
      } finally {
        hasJustPainted = false;
      }
    }),
  );
}
