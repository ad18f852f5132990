export interface Where {
  operation: string;
  companyId?: string;
}

/** Where faults and timings go: the log, Sentry, or a test's list. */
export interface Monitor {
  /** A fault that no caller is to blame for. */
  report: (error: unknown, where: Where) => void;
  trace?: (where: Where, timing: { startedAt: number; status: number }) => void;
}
