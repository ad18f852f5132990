import { withoutPersonalData } from '@erp/domain/core/crash-report';
import type * as Sentry from '@sentry/react';
import type { Monitor } from '../src/data/monitor';

/** The integrations that catch crashes and make their stacks readable. The rest record what people do. */
const KEPT_INTEGRATIONS = ['GlobalHandlers', 'ReactNativeErrorHandlers', 'RewriteFrames', 'Release', 'Dedupe'];

const options = {
  sendDefaultPii: false,
  sendClientReports: false,
  maxBreadcrumbs: 0,
  integrations: <Integration extends { name: string }>(all: Integration[]) =>
    all.filter(({ name }) => KEPT_INTEGRATIONS.includes(name)),
  beforeSend: withoutPersonalData,
  beforeSendTransaction: withoutPersonalData,
};

type Sdk = Pick<typeof Sentry, 'setTag' | 'startNewTrace'> & {
  init(settings: typeof options & { dsn: string; tracesSampleRate: number }): unknown;
  captureException(error: unknown): unknown;
  startInactiveSpan(span: { name: string; op: string; startTime: Date }): { end(): void };
};

export function sentryMonitor(load: () => Promise<Sdk>): Monitor {
  let sentry: Promise<Sdk> | undefined;
  const withSentry = (work: (sdk: Sdk) => unknown) => void sentry?.then(work).catch(() => {});
  return {
    start({ dsn, traceRate, companyId }) {
      sentry ??= load().then((sdk) => {
        sdk.init({ ...options, dsn, tracesSampleRate: traceRate });
        return sdk;
      });
      withSentry((sdk) => sdk.setTag('companyId', companyId));
    },
    report: (error) => withSentry((sdk) => sdk.captureException(error)),
    trace: (name, startedAt) =>
      withSentry((sdk) =>
        sdk.startNewTrace(() =>
          sdk.startInactiveSpan({ name, op: 'rpc.client', startTime: new Date(startedAt) }).end(),
        ),
      ),
  };
}
