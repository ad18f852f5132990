import { withoutPersonalData } from '@erp/domain/core/crash-report';
import * as Sentry from '@sentry/node';
import type { Monitor } from '../src/monitor';

/** Nothing is instrumented and nothing collected: Sentry gets only what is handed to it here. */
export function sentryMonitor(
  dsn: string,
  tracesSampleRate: number,
): Required<Monitor> & { flush(): Promise<boolean> } {
  Sentry.initWithoutDefaultIntegrations({
    dsn,
    tracesSampleRate,
    sendClientReports: false,
    includeServerName: false,
    beforeSend: withoutPersonalData,
    dataCollection: {
      userInfo: false,
      cookies: false,
      httpHeaders: false,
      httpBodies: [],
      urlQueryParams: false,
      databaseQueryData: false,
      queues: false,
      hostName: false,
      stackFrameVariables: false,
      frameContextLines: 0,
    },
  });
  return {
    report: (error, where) =>
      void Sentry.captureException(error, { tags: { ...where, code: (error as { code?: string } | undefined)?.code } }),
    trace: ({ operation, companyId }, { startedAt, status }) =>
      Sentry.startNewTrace(() =>
        Sentry.startInactiveSpan({
          name: operation,
          op: 'rpc.server',
          startTime: new Date(startedAt),
          attributes: { companyId, status },
        }).end(),
      ),
    flush: async () => Sentry.flush(2000),
  };
}
