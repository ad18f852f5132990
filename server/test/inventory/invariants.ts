import { expect } from 'vitest';
import { brokenInvariants } from '../support/invariants';

export async function expectStockToAddUp(server, { admin, companyId }) {
  expect(await brokenInvariants(server, companyId)).toEqual([]);
  const always = { from: '2000-01-01', to: '2199-01-01' };
  const { rows } = await admin.call('stock/report', always);
  for (const [stage, total] of Object.entries(await admin.call('stock/reportTotals', always))) {
    expect(
      rows.reduce((sum, row) => sum + row[stage], 0),
      stage,
    ).toBe(total);
  }
}
