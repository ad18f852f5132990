import type { Input } from '@erp/domain/contract';
import { indexById } from '@erp/domain/core/collections';
import { notFound, parse, refused } from '@erp/domain/core/refusal';
import { fold, msg } from '@erp/domain/core/text';
import { customerDraft, partyLabels, type PartyKind } from '@erp/domain/parties/entities';
import type { Ctx } from '../../kernel/context';
import { nextNumbers } from '../../kernel/db/numbers';
import { anyOf, newId, upsertRows } from '../../kernel/db/rows';
import { partiesOf } from './read-parties';
import type { Party } from './tables';

const DEFAULT_PAYMENT_TERMS_DAYS = 30;

const codeTaken = () =>
  refused('code_taken', msg('Mã này đã được dùng. Hãy nhập mã khác.', 'This code is already in use. Enter another.'), {
    field: 'code',
  });

/** Skips the numbers that people have already typed or imported as codes. */
async function freeCodes(ctx: Ctx, kind: PartyKind, count: number, given: Set<string>): Promise<string[]> {
  if (!count) return [];
  const codes = await nextNumbers(ctx.db, kind, count);
  const taken = new Set(
    (await partiesOf(ctx, kind).where('code', '=', anyOf(codes)).execute()).map((party) => party.code),
  );
  const free = codes.filter((code) => !taken.has(code) && !given.has(code));
  return [...free, ...(await freeCodes(ctx, kind, count - free.length, given))];
}

export async function saveParties(ctx: Ctx, kind: PartyKind, drafts: Input<'customers/save'>[]): Promise<Party[]> {
  const ids = drafts.flatMap((draft) => draft.id ?? []);
  // The upsert takes this lock anyway. Taking a weaker one first would deadlock with a return from that customer.
  const before = indexById(
    await partiesOf(ctx, kind).clearWhere().where('id', '=', anyOf(ids)).orderBy('id').forUpdate().execute(),
  );
  const fresh = {
    kind,
    code: '',
    taxCode: null,
    address: null,
    contacts: [],
    paymentTermsDays: DEFAULT_PAYMENT_TERMS_DAYS,
    creditLimit: null,
    archived: false,
  };
  const parties = drafts.map(({ id = newId(), ...changes }): Party => {
    const existing = before.get(id);
    if (existing && existing.kind !== kind) throw notFound(partyLabels[kind]);
    const party = existing ? { ...existing, ...changes } : { id, ...fresh, ...parse(customerDraft, changes) };
    return { ...party, taxCode: party.taxCode || null, address: party.address || null };
  });

  const uncoded = parties.filter((party) => !party.code);
  const codes = await freeCodes(ctx, kind, uncoded.length, new Set(parties.map((party) => party.code)));
  uncoded.forEach((party, index) => (party.code = codes[index] ?? ''));

  const rows = parties.map((party) => ({ ...party, searchText: fold(`${party.code} ${party.name}`) }));
  ctx.db.refuseViolations({ parties_code: codeTaken });
  await upsertRows(ctx.db, 'parties', rows);
  return parties;
}
