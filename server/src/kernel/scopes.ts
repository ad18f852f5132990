import { allows } from '@erp/domain/core/access';
import { dateIn } from '@erp/domain/core/dates';
import { accessTo } from '@erp/domain/core/fields';
import type { Language } from '@erp/domain/core/text';
import type { Company } from '@erp/domain/identity/entities';
import type { CompanyCtx, Ctx, Identity, Services, SessionCtx } from './context';
import { inTransaction, type Mode, type Transaction } from './db/transaction';
import { enterCompany, enterSession, reenterSession } from './enter';
import { noMembership } from './failures';

function companyCtx(services: Services, tx: Transaction, company: Company): CompanyCtx {
  const now = services.ports.clock.now().toISOString();
  return {
    db: tx.db,
    company,
    now,
    today: dateIn(now, company.timeZone),
    dependsOn: (table) => tx.footprint.dependOn(table),
    dependsOnlyOn: (tables, ids) => tx.footprint.narrow(tables, ids),
    dbAbout: tx.dbAbout,
  };
}

export function memberCtx({ services, tx, member, sessionId, language, clientId }: SessionCtx): Ctx {
  if (!member) throw noMembership();
  const { user, role, company } = member;
  return {
    user,
    role,
    sessionId,
    language,
    clientId,
    may: (access) => allows(role, access),
    sees: (field) => accessTo(role.fieldRules, field) !== 'hidden',
    ...companyCtx(services, tx, company),
  };
}

export interface Caller {
  sessionId: string;
  language: Language;
  clientId: string | null;
}

type Work<Result> = (session: SessionCtx) => Promise<Result>;

function sessionCtx(services: Services, tx: Transaction, caller: Caller, { email, member }: Identity): SessionCtx {
  const { sessionId, language, clientId } = caller;
  return { tx, services, sessionId, language, clientId, email, member };
}

function announced<Result>([{ services, member, tx }, result]: readonly [SessionCtx, Result]): Result {
  if (member) services.changes.announce(member.company.id, [...tx.footprint.written]);
  return result;
}

export const inSession = <Result>(
  services: Services,
  caller: Caller,
  mode: Mode,
  work: Work<Result>,
): Promise<Result> =>
  inTransaction(services.pool, mode, async (tx) => {
    const identity = await enterSession(tx, caller.sessionId);
    if (identity.member) services.identities.set(caller.sessionId, identity);
    const session = sessionCtx(services, tx, caller, identity);
    return [session, await work(session)] as const;
  }).then(announced);

const OUTDATED = new Error('The member has changed');

/**
 * `inSession` with one round trip less, for work that does nothing outside its transaction.
 * It starts as who the session last was, while the database checks that. If they have changed, it is undone and run again.
 */
export async function inLikelySession<Result>(services: Services, caller: Caller, mode: Mode, work: Work<Result>) {
  const identity = services.identities.get(caller.sessionId);
  if (!identity) return inSession(services, caller, mode, work);
  try {
    return await inTransaction(services.pool, mode, async (tx) => {
      const isCurrent = reenterSession(tx, caller.sessionId, identity);
      const session = sessionCtx(services, tx, caller, identity);
      const working = work(session);
      working.catch(() => {});
      if (!(await isCurrent)) throw OUTDATED;
      return [session, await working] as const;
    }).then(announced);
  } catch (error) {
    if (error !== OUTDATED) throw error;
    services.identities.delete(caller.sessionId);
    return inSession(services, caller, mode, work);
  }
}

/** A transaction in a company on nobody's behalf, for jobs. */
export async function inCompany<Result>(
  services: Services,
  companyId: string,
  work: (ctx: CompanyCtx) => Promise<Result>,
): Promise<Result> {
  const { tx, result } = await inTransaction(services.pool, 'write', async (tx) => {
    const company = await enterCompany(tx, companyId);
    return { tx, result: await work(companyCtx(services, tx, company)) };
  });
  services.changes.announce(companyId, [...tx.footprint.written]);
  return result;
}
