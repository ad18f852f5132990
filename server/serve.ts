import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import type { Logger } from 'pino';
import { logMonitor } from './adapters/log-monitor';
import { productionPorts } from './adapters/production-ports';
import { createServer, type ServerOptions, DRAIN_MS } from './src/create-server';
import { keepStatisticsFresh } from './src/kernel/db/statistics';
import { addSecurityHeaders, requireHttps } from './src/kernel/http/security';
import { addWebApp } from './src/kernel/http/web-app';
import { isLoopback, type ProductionSettings } from './src/settings';

const SHUTDOWN_MS = DRAIN_MS + 5000;

/** Runs one server process, and gives the address that it listens at. */
export async function serve(settings: ProductionSettings, log: Logger): Promise<string> {
  const { SENTRY_DSN, TLS_CERT_FILE, TLS_KEY_FILE } = settings;
  const sentry = SENTRY_DSN
    ? (await import('./adapters/sentry-monitor')).sentryMonitor(SENTRY_DSN, settings.SENTRY_TRACE_RATE)
    : undefined;
  const monitors = [logMonitor(log), ...(sentry ? [sentry] : [])];
  const report: ServerOptions['report'] = (...fault) => monitors.forEach((monitor) => monitor.report(...fault));

  const server = await createServer({
    databaseUrl: settings.DATABASE_URL,
    secretKey: settings.SECRET_KEY,
    isFounder: (email) => settings.FOUNDER_EMAILS.some((listed) => listed === '*' || listed === email),
    publicUrl: settings.PUBLIC_URL,
    appMonitoring: settings.APP_SENTRY_DSN
      ? { dsn: settings.APP_SENTRY_DSN, traceRate: settings.SENTRY_TRACE_RATE }
      : undefined,
    ports: productionPorts(settings, report),
    report,
    trace: (...timing) => monitors.forEach((monitor) => monitor.trace(...timing)),
    http: {
      trustProxy: settings.TRUSTED_PROXIES,
      ...(TLS_CERT_FILE &&
        TLS_KEY_FILE && { https: { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) } }),
    },
  });
  if (!isLoopback(settings.HOST)) requireHttps(server.http);
  await addSecurityHeaders(server.http, settings.APP_SENTRY_DSN);
  await addWebApp(server.http, fileURLToPath(new URL('dist', import.meta.resolve('@erp/app/package.json'))));
  const address = await server.http.listen({ host: settings.HOST, port: settings.PORT });
  server.jobs.start();
  const stopAnalysing = keepStatisticsFresh(server.services, ['items']);

  let isStopping = false;
  async function stop(exitCode: number) {
    if (isStopping) return;
    isStopping = true;
    setTimeout(() => process.exit(1), SHUTDOWN_MS).unref();
    stopAnalysing();
    await server.close();
    await sentry?.flush();
    process.exit(exitCode);
  }
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => void stop(0));
  process.on('uncaughtException', (error) => {
    server.services.report(error, { operation: 'process' });
    void stop(1);
  });
  return address;
}
