import { parse } from '@erp/domain/core/refusal';
import { msg, type Text } from '@erp/domain/core/text';
import { invoiceDraft } from '@erp/domain/finance/invoices';
import { supplierDraft, supplierFields } from '@erp/domain/parties/entities';
import { sql } from 'kysely';
import type * as z from 'zod';
import type { Ctx } from '../../../kernel/context';
import { anyOf } from '../../../kernel/db/rows';
import { refuseProtectedWrites, requireSees } from '../../../kernel/field-rules';
import type { Outside, Staged } from '../../../kernel/handlers';
import { readUpload } from '../../files/read-file';
import { requireFigures } from '../../finance/locks';
import { duplicateInvoice, saveInvoice } from '../../finance/save-invoice';
import { partiesOf } from '../../parties/read-parties';
import { saveParties } from '../../parties/save-parties';
import { plain } from '../sheet/columns';
import { readEInvoice } from './read-einvoice';

const m = {
  otherBuyer: msg(
    'Người mua trên hóa đơn là công ty khác: {buyer}. Hãy kiểm tra trước khi ghi nợ.',
    'The buyer on this invoice is another company: {buyer}. Check it before you record the debt.',
  ),
  unchecked: msg(
    'Người mua là {buyer}. Công ty bạn chưa khai mã số thuế nên không đối chiếu được.',
    'The buyer is {buyer}. Your company has no tax code in its settings, so this could not be checked.',
  ),
};

type Paper = Awaited<ReturnType<typeof readEInvoice>>;

const paperOf = async (outside: Outside, fileId: string) =>
  readEInvoice((await readUpload(outside, fileId)).bytes, outside.company.currency);

const digitsOf = (taxCode = '') => taxCode.replace(/\D/g, '');

function buyerWarning({ company }: Ctx, { buyerName = '?', buyerTaxCode }: Paper): Text[] {
  const buyer = buyerTaxCode ? `${buyerName} (${buyerTaxCode})` : buyerName;
  if (company.taxCode) return digitsOf(company.taxCode) === digitsOf(buyerTaxCode) ? [] : [m.otherBuyer({ buyer })];
  return plain(company.name) === plain(buyerName) ? [] : [m.unchecked({ buyer })];
}

/** The seller is known by its tax code or, where the supplier was entered without one, by its name. */
async function findRecords(ctx: Ctx, { sellerTaxCode, sellerName, series, number }: Paper) {
  requireFigures(ctx, 'payable');
  requireSees(ctx, supplierFields.taxCode);
  const suppliers = await partiesOf(ctx, 'supplier')
    .where(
      sql<boolean>`case when tax_code is null then lower(name) = lower(${sellerName}) or name = ${sellerName}
      else translate(tax_code, '-. ', '') = translate(${sellerTaxCode}, '-. ', '') end`,
    )
    .orderBy('archived')
    .orderBy('taxCode')
    .orderBy('id')
    .execute();
  // Typed by hand, the series often lacks the type's digit.
  const spellings = [series, series.replace(/^\d/, '')].map((each) => each.toUpperCase());
  const duplicate = await ctx.db
    .selectFrom('invoices')
    .select('id')
    .where('partyId', '=', anyOf(suppliers.map(({ id }) => id)))
    .where(sql`upper(coalesce(series, ''))`, '=', anyOf(spellings))
    .where(sql`upper(ltrim(number, '0'))`, '=', number.toUpperCase())
    .where('reversed', '=', false)
    .executeTakeFirst();
  return { supplierId: suppliers[0]?.id ?? null, duplicateId: duplicate?.id ?? null };
}

/** What the pipeline does to the input of a screen. */
async function admitted<Schema extends z.ZodType>(ctx: Ctx, schema: Schema, draft: z.input<Schema>) {
  const input = parse(schema, draft);
  await refuseProtectedWrites(schema, input, ctx.role.fieldRules, async () => undefined);
  return input;
}

async function addSeller(ctx: Ctx, { sellerName: name, sellerTaxCode: taxCode, sellerAddress: address }: Paper) {
  const [supplier] = await saveParties(ctx, 'supplier', [
    await admitted(ctx, supplierDraft, { name, taxCode, address }),
  ]);
  return supplier?.id ?? '';
}

export const readXml: Staged<'invoices/readXml'> = {
  async prepare(outside, { fileId }) {
    const paper = await paperOf(outside, fileId);
    return async (ctx) => {
      const records = await findRecords(ctx, paper);
      const warnings = [
        ...(records.duplicateId ? [duplicateInvoice().text] : []),
        ...buyerWarning(ctx, paper),
        ...paper.warnings,
      ];
      return { ...paper, ...records, warnings: warnings.map((warning) => warning[ctx.language]) };
    };
  },
};

export const importXml: Staged<'invoices/importXml'> = {
  async prepare(outside, { fileId }) {
    const paper = await paperOf(outside, fileId);
    return async (ctx) => {
      // Or two imports at once would each add the seller, and neither find the other's invoice.
      await sql`select pg_advisory_xact_lock(hashtextextended(${`seller ${ctx.company.id} ${paper.sellerTaxCode}`}, 0))`.execute(
        ctx.db,
      );
      const { supplierId, duplicateId } = await findRecords(ctx, paper);
      if (duplicateId) throw duplicateInvoice();
      const partyId = supplierId ?? (await addSeller(ctx, paper));
      return saveInvoice(
        ctx,
        await admitted(ctx, invoiceDraft, { ...paper, kind: 'payable', partyId, fileIds: [fileId] }),
      );
    };
  },
};
