import type { Input } from '@erp/domain/contract';
import { indexById } from '@erp/domain/core/collections';
import { moneyText } from '@erp/domain/core/format';
import { sumDecimals } from '@erp/domain/core/numbers';
import { msg } from '@erp/domain/core/text';
import { customerDraft, type Contact, type PartyKind } from '@erp/domain/parties/entities';
import { taxCodeWarning } from '@erp/domain/parties/tax-code';
import type { Ctx } from '../../../kernel/context';
import { anyOf } from '../../../kernel/db/rows';
import { partiesOf } from '../../parties/read-parties';
import { saveParties } from '../../parties/save-parties';
import type { Party } from '../../parties/tables';
import { inBatches, savedInBatches } from '../batches';
import type { Review } from '../review';
import { joinParts, splitParts } from '../sheet/cell-parts';
import { ifGiven, withoutEmpty, type Row } from '../sheet/columns';
import { claimedTwice, finderOf, firstRows, type Importer } from './importer';
import { partySheet, type PartyKey } from './party-columns';

type Draft = Input<'customers/save'>;

export const severalParties = msg(
  'Có nhiều đối tác khớp với “{name}”. Hãy ghi mã.',
  'Several records match “{name}”. Give its code.',
);

const m = {
  sameName: msg(
    '“{name}” đã có ở dòng {row}. Nếu là hai đối tác khác nhau, hãy ghi mã cho từng dòng.',
    '“{name}” is on row {row} too. If they are not the same, give each a code.',
  ),
  lostZero: msg(
    'Excel đã bỏ số 0 ở đầu. Sẽ lưu là {mended}.',
    'Excel dropped the leading zero. It will be saved as {mended}.',
  ),
  limits: msg('Cộng hạn mức nợ', 'Sum of credit limits'),
};

export async function partyFinders(ctx: Ctx, kind: PartyKind) {
  const all = await ctx.db
    .selectFrom('parties')
    .select(['id', 'code', 'name', 'taxCode'])
    .where('kind', '=', kind)
    .execute();
  return {
    byCode: finderOf(all, (party) => party.code),
    byName: finderOf(all, (party) => party.name),
    byTaxCode: finderOf(all, (party) => party.taxCode),
  };
}

function restoreZeros({ row, values }: Row<PartyKey>, review: Review<PartyKey>) {
  const lost = {
    taxCode: /^\d{9}$/.test(values.taxCode ?? '') && !taxCodeWarning(`0${values.taxCode}`),
    phone: /^([35789]\d{8}|2\d{9})$/.test(values.phone ?? ''),
  };
  for (const key of ['taxCode', 'phone'] as const)
    if (lost[key]) review.warn(row, key, m.lostZero({ mended: (values[key] = `0${values[key]}`) }));
}

/** A file adds to the contacts and changes them. A phone without a person's name goes under the party's own. */
function contactsOf({ values }: Row<PartyKey>, existing?: Party): Contact[] | undefined {
  const [names = [], phones = [], roles = []] = [values.contactName, values.phone, values.contactRole].map(splitParts);
  if (!names.length && !phones.length) return undefined;
  const unmatched = [...(existing?.contacts ?? [])];
  const contacts = [...unmatched];
  for (let index = 0; index < Math.max(names.length, phones.length); index++) {
    const phone = phones[index];
    const samePhone = unmatched.find((contact) => contact.phone === phone);
    const name = names[index] ?? samePhone?.name ?? values.name ?? existing?.name ?? '-';
    const known = unmatched.find((contact) => contact.name === name);
    if (known) unmatched.splice(unmatched.indexOf(known), 1);
    contacts[known ? contacts.indexOf(known) : contacts.length] = {
      ...known,
      ...withoutEmpty({ name, phone, role: roles[index] }),
    };
  }
  return contacts;
}

function draftOf(row: Row<PartyKey>, existing?: Party): Draft {
  const { code, name, taxCode, address, paymentTermsDays, creditLimit, active } = row.values;
  return withoutEmpty({
    id: existing?.id,
    code: existing?.code ?? code,
    name,
    taxCode,
    address,
    contacts: contactsOf(row, existing),
    paymentTermsDays: ifGiven(paymentTermsDays, Number),
    creditLimit: ifGiven(creditLimit, Number),
    archived: ifGiven(active, (given) => given === 'false'),
  });
}

function shown({ contacts = [], archived, ...party }: Draft) {
  const all = (key: keyof Contact) => joinParts(contacts.map((contact) => contact[key]));
  return {
    ...party,
    contactName: all('name'),
    phone: all('phone'),
    contactRole: all('role'),
    active: ifGiven(archived, (given) => !given),
  };
}

export const parties = (kind: PartyKind): Importer<PartyKey> => ({
  columns: partySheet(kind),
  required: [['name', 'code']],

  async plan(ctx, rows, review) {
    const { byCode, byName } = await partyFinders(ctx, kind);
    const firstRowOf = firstRows();

    /** A row without a code is known by its name, so that importing it again adds nothing. */
    function idOf({ row, values: { code, name = '', taxCode } }: Row<PartyKey>) {
      const found = code
        ? byCode(code)
        : byName(name).filter((party) => !taxCode || (party.taxCode ?? taxCode) === taxCode);
      if (found.length > 1) review.error(row, 'name', severalParties({ name: code ?? name }));
      const key = found[0]?.id ?? (code ?? `${name}\0${taxCode}`).toLowerCase();
      const first = (code ?? name) && firstRowOf(key, row);
      if (first && code) review.error(row, 'code', claimedTwice({ code, row: first }));
      else if (first) review.error(row, 'name', m.sameName({ name, row: first }));
      return found[0]?.id;
    }

    const drafts: Draft[] = [];
    for await (const batch of inBatches(rows)) {
      for (const row of batch) restoreZeros(row, review);
      const ids = batch.map(idOf);
      const known = indexById(
        await partiesOf(ctx, kind)
          .where('id', '=', anyOf(ids.flatMap((id) => id ?? [])))
          .execute(),
      );
      batch.forEach((each, index) => {
        const existing = known.get(ids[index] ?? '');
        const draft = draftOf(each, existing);
        const doubt = taxCodeWarning(draft.taxCode);
        if (doubt) review.warn(each.row, 'taxCode', doubt);
        review.check(each.row, customerDraft, { ...existing, ...draft }, { contacts: 'phone' });
        const title = draft.name ?? existing?.name ?? '';
        if (review.record(each.row, title, existing && shown(existing), shown(draft))) drafts.push(draft);
      });
    }

    if (review.mapping.has('creditLimit'))
      review.total(
        m.limits,
        moneyText(sumDecimals(rows.map(({ values }) => values.creditLimit ?? 0)), review.currency),
      );
    // Those with codes go first, or the server could give one of their codes to another.
    const ordered = [...drafts.filter(({ code }) => code), ...drafts.filter(({ code }) => !code)];
    return savedInBatches(ordered, (batch) => saveParties(ctx, kind, batch));
  },
});
