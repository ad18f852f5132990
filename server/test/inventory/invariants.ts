import { expect } from 'vitest';

const broken = {
  'a lot is the sum of its moves': `select id from stock_lots lot where company_id = $1
    and qty <> (select coalesce(sum(qty), 0) from stock_moves where lot_id = lot.id)`,
  'an item is the sum of its moves': `select item_id from item_stock stock where company_id = $1
    and (on_hand, value) <> (select coalesce(sum(qty), 0), coalesce(sum(value), 0) from stock_moves where item_id = stock.item_id)`,
  'running balances follow from the moves, and are never negative': `select id from (
      select *, sum(qty) over running as qty_so_far, sum(value) over running as value_so_far
      from stock_moves where company_id = $1 window running as (partition by item_id order by seq)
    ) move where (on_hand_after, value_after) <> (qty_so_far, value_so_far) or on_hand_after < 0 or value_after < 0`,
  'stock is worth what the ledger says': `select 1 where (select coalesce(sum(value), 0) from item_stock where company_id = $1)
    <> (select coalesce(sum(amount), 0) from journal_lines where company_id = $1 and account = 'stock')`,
};

export async function expectStockToAddUp(server, { admin, companyId }) {
  for (const [rule, query] of Object.entries(broken)) expect(await server.sql(query, [companyId]), rule).toEqual([]);
  expect((await admin.call('finance/booksAgree')).checks.filter((check) => !check.agrees)).toEqual([]);
  const always = { from: '2000-01-01', to: '2199-01-01' };
  const { rows } = await admin.call('stock/report', always);
  for (const [stage, total] of Object.entries(await admin.call('stock/reportTotals', always))) {
    expect(
      rows.reduce((sum, row) => sum + row[stage], 0),
      stage,
    ).toBe(total);
  }
}
