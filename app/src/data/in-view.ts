import { createContext, use, useEffect } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

/** Holds false while another screen covers this one. It is a store, so that covering a screen does not draw it again. */
export const InViewContext = createContext(createStore(() => true));

export const useIsInView = () => useStore(use(InViewContext));

/** An effect that lasts while the screen is in view. It starts over when `start` changes, so memoise that. */
export function useWhileInView(start: (isReturning: boolean) => (() => void) | undefined) {
  const view = use(InViewContext);
  useEffect(() => {
    let stop = view.getState() ? start(false) : undefined;
    const unsubscribe = view.subscribe((isInView) => {
      stop?.();
      stop = isInView ? start(true) : undefined;
    });
    return () => {
      unsubscribe();
      stop?.();
    };
  }, [view, start]);
}
