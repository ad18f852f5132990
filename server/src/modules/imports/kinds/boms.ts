import type { Input } from '@erp/domain/contract';
import { groupBy } from '@erp/domain/core/collections';
import { numberText, percentText } from '@erp/domain/core/format';
import { msg, type Language } from '@erp/domain/core/text';
import { archivedItem } from '@erp/domain/inventory/items';
import { bomDraft, bomFields, type Component } from '@erp/domain/production/boms';
import { findCycle } from '@erp/domain/production/find-cycle';
import type { Ctx } from '../../../kernel/context';
import { saveBoms } from '../../production/save-boms';
import { forEachInBatches, savedInBatches } from '../batches';
import type { Review } from '../review';
import { ifGiven, withoutEmpty } from '../sheet/columns';
import { bomSheet, type BomKey } from './bom-columns';
import { groupBoms, type BomGroup } from './group-boms';
import type { Importer } from './importer';

const MAX_NAMED = 20;

const m = {
  several: msg(
    '{name} có nhiều định mức như vậy. Hãy đặt tên phiên bản riêng cho từng định mức, và ghi tên đó trong tệp.',
    '{name} has several such BOMs. Give each a version name of its own, and put that name in the file.',
  ),
  cycle: msg(
    'Một sản phẩm không thể chứa chính nó: {path}. Hãy bỏ một thành phần trong chuỗi này.',
    'A product cannot contain itself: {path}. Remove one of these links.',
  ),
};

async function loadBoms(ctx: Ctx) {
  const [boms, lines] = await Promise.all([
    ctx.db.selectFrom('boms').select(['id', 'productItemId', 'name', 'shelfLifeDays', 'archived']).execute(),
    ctx.db
      .selectFrom('bomLines')
      .select(['bomId', 'itemId', 'qtyPerUnit', 'lossPct'])
      .select((eb) => eb.selectFrom('items').select('sku').whereRef('id', '=', 'itemId').as('sku'))
      .orderBy('lineNo')
      .execute(),
  ]);
  const linesOf = groupBy(lines, (line) => line.bomId);
  return boms.map((bom) => ({ ...bom, lines: (linesOf.get(bom.id) ?? []) as Line[] }));
}

type Line = Component & { sku: string | null; row?: number };
type Stored = Awaited<ReturnType<typeof loadBoms>>[number];
type Planned = Pick<Stored, 'productItemId' | 'lines'> & Partial<Stored>;

/** Over the BOMs as they will be. Each cycle is cut where it is reported, so that the next is found too. */
function refuseCycles(boms: Planned[], review: Review<BomKey>) {
  const byProduct = groupBy(
    boms.filter((bom) => !bom.archived),
    (bom) => bom.productItemId,
  );
  const cut = new Set<Line>();
  const linesOf = (id = '') => (byProduct.get(id) ?? []).flatMap((bom) => bom.lines).filter((line) => !cut.has(line));
  const next = () => findCycle([...byProduct.keys()], (id) => linesOf(id).map((line) => line.itemId));
  for (let cycle = next(); cycle && cut.size < MAX_NAMED; cycle = next()) {
    const path = cycle;
    const links = path.slice(1).flatMap((id, index) => linesOf(path[index]).find((line) => line.itemId === id) ?? []);
    const blamed = links.findLast((line) => line.row);
    if (!blamed?.row) return;
    cut.add(blamed);
    const fromBlamed = [...links.splice(links.indexOf(blamed)), ...links];
    const skus = [...fromBlamed.slice(-1), ...fromBlamed.slice(0, MAX_NAMED)].map((line) => line.sku);
    review.error(blamed.row, 'component', m.cycle({ path: skus.join(' → ') }));
  }
}

const shown = ({ name, shelfLifeDays, archived, lines }: Planned, language: Language) => ({
  name,
  shelfLifeDays,
  active: ifGiven(archived, (given) => !given),
  component: lines
    .map(
      ({ sku, qtyPerUnit, lossPct }) =>
        `${sku} × ${numberText(qtyPerUnit)[language]}${lossPct === '0' ? '' : ` +${percentText(lossPct)[language]}`}`,
    )
    .join('; '),
});

export const boms: Importer<BomKey> = {
  columns: bomSheet,
  required: [['product'], ['component'], ['qtyPerUnit']],

  async plan(ctx, rows, review) {
    const groups = await groupBoms(ctx, rows, review);
    const untouched = new Set(await loadBoms(ctx));
    const byProduct = groupBy(untouched, (bom) => bom.productItemId);

    function existingFor({ row, product, values }: BomGroup) {
      const named = (byProduct.get(product.id) ?? []).filter(
        (bom) => untouched.has(bom) && (!review.mapping.has('name') || bom.name === (values.name ?? null)),
      );
      const alike = named.filter((bom) => bom.archived === (values.active === 'false'));
      const found = alike.length || !values.active ? alike : named;
      if (found.length > 1) review.error(row, 'product', m.several({ name: product.name }));
      return found[0];
    }

    const planned: Planned[] = [];
    const drafts: Input<'boms/save'>[] = [];
    await forEachInBatches(groups, (group) => {
      const { row, product, values } = group;
      const existing = existingFor(group);
      if (existing) untouched.delete(existing);
      else if (product.archived) review.error(row, 'product', archivedItem(product).text);
      const linesBefore = new Map(existing?.lines.map((line) => [line.itemId, line]));

      const lines = group.lines.map(({ item, lossPct = linesBefore.get(item.id)?.lossPct ?? '0', ...line }) => {
        if (item.archived && !linesBefore.has(item.id)) review.error(line.row, 'component', archivedItem(item).text);
        return { ...line, itemId: item.id, sku: item.sku, lossPct };
      });
      const draft = withoutEmpty({
        id: existing?.id,
        productItemId: product.id,
        name: values.name,
        shelfLifeDays: ifGiven(values.shelfLifeDays, Number),
        archived: ifGiven(values.active, (given) => given === 'false'),
        lines,
      });
      if (lines.length || !review.hasErrors) review.check(row, bomDraft, draft, { lines: 'component' });
      planned.push(draft);
      if (review.record(row, product.name, existing && shown(existing, ctx.language), shown(draft, ctx.language)))
        drafts.push(draft);
    });
    refuseCycles([...planned, ...untouched], review);
    review.total(bomFields.lines.label, numberText(groups.reduce((count, { lines }) => count + lines.length, 0)));

    return (async function* () {
      // Changes go together and first: halfway through them, an old link and a new one could form a cycle.
      await saveBoms(
        ctx,
        drafts.filter(({ id }) => id),
      );
      yield* savedInBatches(
        drafts.filter(({ id }) => !id),
        (batch) => saveBoms(ctx, batch),
      );
    })();
  },
};
