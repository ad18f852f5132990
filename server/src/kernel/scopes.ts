import { allows } from '@erp/domain/core/access';
import { dateIn } from '@erp/domain/core/dates';
import { accessTo } from '@erp/domain/core/fields';
import type { Language } from '@erp/domain/core/text';
import type { Company } from '@erp/domain/identity/entities';
import type { CompanyCtx, Ctx, Services, SessionCtx } from './context';
import { inTransaction, type Mode, type Transaction } from './db/transaction';
import { enterCompany, enterSession } from './enter';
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
  return {
    ...companyCtx(services, tx, member.company),
    ...member,
    sessionId,
    language,
    clientId,
    may: (access) => allows(member.role, access),
    sees: (field) => accessTo(member.role.fieldRules, field) !== 'hidden',
  };
}

export interface Caller {
  sessionId: string;
  language: Language;
  clientId: string | null;
}

export async function inSession<Result>(
  services: Services,
  caller: Caller,
  mode: Mode,
  work: (session: SessionCtx) => Promise<Result>,
): Promise<Result> {
  const { session, result } = await inTransaction(services.pool, mode, async (tx) => {
    const session: SessionCtx = { tx, services, ...caller, ...(await enterSession(tx, caller.sessionId)) };
    return { session, result: await work(session) };
  });
  if (session.member) services.changes.announce(session.member.company.id, [...session.tx.footprint.written]);
  return result;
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
