import { addDays, instantAt } from '@erp/domain/core/dates';
import { sumMoney } from '@erp/domain/core/numbers';
import { downStatuses } from '@erp/domain/production/lines';
import { scrapPctOf } from '@erp/domain/production/loss';
import { reasonsByWords } from '@erp/domain/production/reasons';
import type { ScrapRow } from '@erp/domain/production/reports';
import { sql } from 'kysely';
import type { UseCase } from '../../kernel/handlers';

const MAX_ROWS = 100;

const inEnglish = JSON.stringify(Object.fromEntries([...reasonsByWords].map(([words, { en }]) => [words, en])));

/** A usual reason is one reason, whichever language it was entered in. */
const oneReason = sql<string>`coalesce(${inEnglish}::jsonb ->> reason, reason)`;

/** Only the part of a spell that lies in the period counts, and one that has not ended counts until now. */
export const downtime: UseCase<'productionLines/downtime'> = async (ctx, { from, to }) => {
  const midnight = (date: string) => instantAt(date, '00:00', ctx.company.timeZone);
  const [start, end] = [midnight(from), midnight(addDays(to, 1))];
  const length = sql`least(coalesce(ended_at, ${ctx.now}), ${end}) - greatest(started_at, ${start})`;
  const spells = ctx.db
    .selectFrom('lineSpells')
    .select(['lineId', 'status', oneReason.as('reason'), length.as('length')])
    .where('status', 'in', downStatuses)
    .where('startedAt', '<', end)
    .where((eb) => eb('endedAt', '>', start).or('endedAt', 'is', null));
  const rows = ctx.db
    .selectFrom(spells.as('spell'))
    .innerJoin('productionLines as line', 'line.id', 'spell.lineId')
    .select(['lineId', 'line.name as lineName', 'spell.status', 'reason', sql<number>`count(*)`.as('times')])
    .select(sql<number>`round(extract(epoch from sum(length)) / 60)::bigint`.as('minutes'))
    .groupBy(['lineId', 'line.name', 'spell.status', 'reason'])
    .orderBy('minutes', 'desc')
    .orderBy('reason');
  return { rows: start < ctx.now ? await rows.execute() : [] };
};

/** The largest by quantity come first: an order by value would give away costs. */
export const scrapReport: UseCase<'production/scrap'> = async (ctx, { from, to }) => {
  const by = (kind: string, id: string, name: string) => sql`
    select ${sql.lit(kind)} as kind, ${sql.raw(id)} as id, ${sql.ref(name)} as name, unit,
      sum(good_qty) as good_qty, sum(scrap_qty) as scrap_qty, sum(value)::bigint as value
    from named group by 2, 3, 4 having sum(scrap_qty) > 0`;
  const { rows } = await sql<Omit<ScrapRow, 'scrapPct'> & { kind: string; goodQty: string; value: number }>`
    with sums as (
      select product_item_id, line_id, reason, sum(good_qty) as good_qty, sum(scrap_qty) as scrap_qty, sum(scrap_value) as value
      from production_entries where date between ${from} and ${to} group by 1, 2, 3
    ), named as (
      select sums.*, ${oneReason} as cause, items.name as product, unit, line.name as line
      from sums join items on items.id = product_item_id join production_lines line on line.id = line_id
    )
    ${by('product', 'product_item_id', 'product')} union all ${by('line', 'line_id', 'line')} union all ${by('reason', 'null::uuid', 'cause')}
    order by scrap_qty desc, name, unit`.execute(ctx.db);

  const ofKind = (kind: string) => rows.filter((row) => row.kind === kind);
  const largest = (kind: string) =>
    ofKind(kind)
      .slice(0, MAX_ROWS)
      .map((row) => ({ ...row, scrapPct: row.id && scrapPctOf(row) }));
  const value = sumMoney(ofKind('line').map((row) => row.value));
  return { value, byProduct: largest('product'), byLine: largest('line'), byReason: largest('reason') };
};
