import { useEffect, useState, type ComponentType } from 'react';

type Module<Props> = { default: ComponentType<Props> };

export type Load<Props> = Module<Props> | (() => Promise<Module<Props>>);

/** For what every start shows. Its code comes with the app's own, which spares Home a round of small files. */
export const atStart = <Props>(Component: ComponentType<Props>): Load<Props> => ({ default: Component });

/**
 * A component whose code is loaded apart. Unlike React's `lazy`, it can be loaded ahead and is then drawn at once, and
 * waiting for it is spared the 300 ms for which React holds a Suspense fallback.
 */
export class Code<Props> {
  Component?: ComponentType<Props>;

  constructor(private readonly source: Load<Props>) {
    if (typeof source !== 'function') this.Component = source.default;
  }

  async load(): Promise<void> {
    if (typeof this.source === 'function') this.Component ??= (await this.source()).default;
  }

  /** A failure is left for the screen that needs the code to meet and show. */
  readonly loadAhead = (): void => void this.load().catch(() => {});
}

/** The component, once it is there. A failure to load it is thrown, for the nearest guard to catch. */
export function useCode<Props>(code: Code<Props>): ComponentType<Props> | undefined {
  const { Component } = code;
  const [outcome, setOutcome] = useState<{ error?: Error }>();
  useEffect(() => {
    if (Component) return;
    code.load().then(
      () => setOutcome({}),
      (error: Error) => setOutcome({ error }),
    );
  }, [code, Component]);
  if (outcome?.error) throw outcome.error;
  return Component;
}
