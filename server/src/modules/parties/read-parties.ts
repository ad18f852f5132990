import type { Input } from '@erp/domain/contract';
import { found } from '@erp/domain/core/refusal';
import { partyFields, partyLabels, type PartyKind } from '@erp/domain/parties/entities';
import type { CompanyCtx, Ctx } from '../../kernel/context';
import { pageOfRows } from '../../kernel/db/page';
import { indexedSearch } from '../../kernel/db/search';

export const partiesOf = (ctx: CompanyCtx, kind: PartyKind) =>
  ctx.db
    .selectFrom('parties')
    .select([
      'id',
      'kind',
      'code',
      'name',
      'taxCode',
      'address',
      'contacts',
      'paymentTermsDays',
      'creditLimit',
      'archived',
    ])
    .where('kind', '=', kind);

export const getParty = async (ctx: CompanyCtx, kind: PartyKind, id: string) =>
  found(await partiesOf(ctx, kind).where('id', '=', id).executeTakeFirst(), partyLabels[kind]);

export async function listParties(
  ctx: Ctx,
  kind: PartyKind,
  { search = '', archived = false, sort = 'name', descending, ...page }: Input<'customers/list'>,
) {
  const mayBeTaxCode = /^\d{10}/.test(search) && ctx.sees(partyFields[kind].taxCode);
  const byTaxCode = mayBeTaxCode ? await partiesOf(ctx, kind).where('taxCode', '=', search).execute() : [];
  const { matches } = await indexedSearch(
    ctx.db,
    'parties',
    search,
    byTaxCode.map((party) => party.id),
  );
  return pageOfRows(partiesOf(ctx, kind).where('archived', '=', archived).where(matches), page, {
    by: [sort, 'id'],
    descending,
  });
}
