import { useState } from 'react';
import { useRead } from '../../../data/use-read';
import { Loaded } from '../../../kit/loaded';
import type { PropsOf } from '../../../kit/routes';
import { Screen } from '../../../kit/screen';
import { salesWords, type salesRoutes } from '../routes';
import { useDrafts } from './drafts';
import { OrderForm } from './order-form';

/** Starts from a draft, an earlier order, a refused one or nothing. */
export default function NewOrderScreen(params: PropsOf<typeof salesRoutes.newOrder>) {
  // The form writes its own draft's id into the address, which must not start it again.
  const [{ customerId, copyOf, draft: draftId, retry }] = useState(params);
  const drafts = useDrafts();
  const earlier = useRead('orders/get', copyOf ? { id: copyOf } : undefined);
  if (!drafts) return <Screen title={salesWords.newOrder} width="form" />;

  if (copyOf && !draftId)
    return (
      <Loaded read={earlier} title={salesWords.newOrder} width="form">
        {(order) => (
          <OrderForm
            initial={{ customerId: order.customerId, lines: order.lines.map(({ itemId, qty }) => ({ itemId, qty })) }}
          />
        )}
      </Loaded>
    );
  const draft = drafts.find(({ id }) => id === draftId);
  return (
    <OrderForm
      initial={draft?.order ?? { customerId }}
      draftId={draftId}
      retry={retry}
      otherDrafts={drafts.filter((each) => each !== draft)}
    />
  );
}
