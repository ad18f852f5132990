import { addDays } from '@erp/domain/core/dates';
import { money, positiveQuantity } from '@erp/domain/core/schemas';
import { itemFields, type Item } from '@erp/domain/inventory/items';
import { seesFigures } from '@erp/domain/ledger/figures';
import type { OrderInput } from '@erp/domain/sales/orders';
import { bestPolicy } from '@erp/domain/sales/policies';
import { priceOrder } from '@erp/domain/sales/pricing';
import { useCallback, useState } from 'react';
import { useMember } from '../../../data/use-client';
import { useRead } from '../../../data/use-read';
import { useFormat } from '../../../kit/use-format';
import type { Totals } from '../orders/order-totals';

/** A policy that ended this recently is still listed, since a customer may ask for it. */
const REMEMBERED_DAYS = 30;

/** Prices a half-typed order as the server will. Each line hands in its item through `remember`. */
export function useQuoting() {
  const { today } = useFormat();
  const { sees } = useMember();
  const [items, setItems] = useState<Record<string, Item>>({});
  const remember = useCallback((item: Item) => setItems((known) => ({ ...known, [item.id]: item })), []);
  const all = useRead('discountPolicies/list', { limit: 200 }).data?.rows ?? [];

  function quoteOf({ lines, policyId: chosenId }: Pick<OrderInput, 'lines' | 'policyId'>) {
    const wanted = lines.map(({ itemId, qty, unitPrice }) => ({
      qty: positiveQuantity.safeParse(qty).data ?? '0',
      unitPrice: money.safeParse(unitPrice).data ?? items[itemId]?.price ?? 0,
      vatRate: items[itemId]?.vatRate ?? null,
    }));
    const policies = all.filter(({ id, validTo }) => id === chosenId || validTo >= addDays(today, -REMEMBERED_DAYS));
    const terms = policies.map((policy) => ({ ...policy, percent: policy.percent ?? '0' }));
    const bestId = bestPolicy(terms, priceOrder(wanted, undefined, today).subtotal, today)?.id ?? null;
    // Until the rep chooses a policy, or none, it follows the best.
    const policyId = chosenId === undefined ? bestId : chosenId;
    const {
      lines: priced,
      vat,
      grandTotal,
      ...net
    } = priceOrder(
      wanted,
      terms.find(({ id }) => id === policyId),
      today,
    );

    const isKnown = seesFigures(sees, 'sales') && lines.length > 0 && lines.every(({ itemId }) => items[itemId]);
    const totals: Totals = isKnown ? { ...net, ...(sees(itemFields.vatRate) && { vat, grandTotal }) } : {};
    return { policies, policyId, bestId, totals, amounts: isKnown ? priced.map((line) => line.amount) : [] };
  }

  return { items, remember, quoteOf };
}

export type Quote = ReturnType<ReturnType<typeof useQuoting>['quoteOf']>;
