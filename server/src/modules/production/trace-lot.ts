import { unique } from '@erp/domain/core/collections';
import { found } from '@erp/domain/core/refusal';
import { itemLabel } from '@erp/domain/inventory/items';
import { lotLabel, nameOfLot } from '@erp/domain/inventory/lots';
import type { CompanyCtx } from '../../kernel/context';
import { anyOf } from '../../kernel/db/rows';
import type { UseCase } from '../../kernel/handlers';
import { itemNameColumns } from '../inventory/read-items';
import { namedLotsOf } from '../inventory/read-lots';
import { balancesOf, flowsOfLots, flowsOfOrders, type Flow } from './trace-flows';

const directions = {
  forward: { enters: 'used', leaves: 'made' },
  backward: { enters: 'made', leaves: 'used' },
} as const;

/** Those not met before, which now count as met. Rework can lead a lot back to itself. */
const unmet = (met: Set<string>, ids: string[]) => unique(ids).filter((id) => !met.has(id) && met.add(id));

/** Follows lots through production orders, a whole level at a time, and gathers all that happened to each. */
async function walk(ctx: CompanyCtx, lotIds: string[], ownFlows: Flow[], direction: keyof typeof directions) {
  const { enters, leaves } = directions[direction];
  const [lots, orders] = [new Set(lotIds), new Set<string>()];
  const levels: Flow[][] = [];
  const flows = [ownFlows];
  for (const latest of flows) {
    const orderIds = unmet(
      orders,
      latest.filter(({ kind }) => kind === enters).map((flow) => flow.documentId),
    );
    if (!orderIds.length) break;
    const level = await flowsOfOrders(ctx, orderIds, leaves);
    const balances = await balancesOf(ctx, level);
    levels.push(level);
    flows.push(
      await flowsOfLots(
        ctx,
        unmet(
          lots,
          balances.map(({ id }) => id),
        ),
      ),
    );
  }
  const steps = levels.flatMap((level, index) => level.map((flow) => ({ ...ofOrder(flow), depth: index + 1 })));
  return { steps, flows: flows.flat(), lotIds: [...lots] };
}

const ofOrder = (flow: Flow) => ({ ...flow, orderId: flow.documentId, orderNumber: flow.number });

export const traceLot: UseCase<'lots/trace'> = async (ctx, { itemId, lotNo = null, serialNo = null }) => {
  const [item, balances] = await Promise.all([
    ctx.db.selectFrom('items').select(itemNameColumns).where('id', '=', itemId).executeTakeFirst(),
    balancesOf(ctx, [{ itemId, lotNo, serialNo }]),
  ]);
  const lot = {
    ...found(item, itemLabel),
    ...found(balances[0], nameOfLot({ lotNo, serialNo }) ?? lotLabel),
    serialNo,
  };
  const lotIds = balances.map(({ id }) => id);
  const ownFlows = await flowsOfLots(ctx, lotIds);
  const [backward, forward] = await Promise.all([
    walk(ctx, lotIds, ownFlows, 'backward'),
    walk(ctx, lotIds, ownFlows, 'forward'),
  ]);

  return {
    lot,
    ingredients: backward.steps,
    receipts: backward.flows
      .filter(({ kind }) => kind === 'received')
      .map((flow) => ({ ...flow, voucherId: flow.documentId })),
    batches: forward.steps,
    deliveries: forward.flows.flatMap((flow) => {
      const { kind, partyId: customerId, partyName: customerName } = flow;
      return kind === 'delivered' && customerId && customerName ? { ...ofOrder(flow), customerId, customerName } : [];
    }),
    inStock: await namedLotsOf(ctx).where('stockLots.id', '=', anyOf(forward.lotIds)).orderBy('stockLots.id').execute(),
  };
};
