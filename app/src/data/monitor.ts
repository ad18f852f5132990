/** Where crashes and timings go. It does nothing until the server names a Sentry project. */
export interface Monitor {
  start(settings: { dsn: string; traceRate: number; companyId?: string }): void;
  report(error: unknown): void;
  trace(operation: string, startedAt: number): void;
}
