import type { PushSender } from '../../src/ports';

export type SendPush = PushSender['send'];

/** Two calls in a row must end before the job's next try is due, 30 seconds on. */
export const TIMEOUT_MS = 10_000;

/** How long a service keeps a push for a device that is switched off. */
export const TIME_TO_LIVE_SECONDS = 24 * 60 * 60;

/** Google's and Apple's tokens last an hour, and Apple refuses new ones more often than every 20 minutes. */
const TOKEN_KEPT_MS = 45 * 60 * 1000;

/** A service's access token, which all pushes share until it is old or refused. */
export function sharedToken(issue: () => Promise<string>) {
  let held: { token: Promise<string>; until: number } | undefined;
  const forget = () => void (held = undefined);
  return {
    forget,
    get(): Promise<string> {
      if (!held || held.until < Date.now()) {
        held = { token: issue(), until: Date.now() + TOKEN_KEPT_MS };
        held.token.catch(forget);
      }
      return held.token;
    },
  };
}
