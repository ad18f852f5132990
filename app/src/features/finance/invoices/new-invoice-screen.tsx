import type { Input } from '@erp/domain/contract';
import { useRead } from '../../../data/use-read';
import { Loaded } from '../../../kit/loaded';
import type { PropsOf } from '../../../kit/routes';
import { useFormat } from '../../../kit/use-format';
import { kindIn, newInvoiceLabels, type financeRoutes } from '../routes';
import { InvoiceForm } from './invoice-form';

/** Opened from a receipt or a spend request, it starts out covering that. */
export default function NewInvoiceScreen({
  partyId,
  voucherId,
  requestId,
  ...params
}: PropsOf<typeof financeRoutes.newInvoice>) {
  const { today } = useFormat();
  const kind = kindIn(params);
  const receipt = useRead('unbilledReceipts/list', voucherId ? { voucherId, returned: false, limit: 200 } : undefined);
  const request = useRead('staffDebts/get', requestId ? { id: requestId } : undefined);
  const title = newInvoiceLabels[kind];
  const formWith = (more: Input<'invoices/submit'>) => (
    <InvoiceForm title={title} initial={{ partyId, date: today, ...more, kind }} />
  );

  if (voucherId)
    return (
      <Loaded read={receipt} title={title} width="form">
        {({ rows }) => formWith({ receipts: rows.map(({ moveId }) => ({ moveId })) })}
      </Loaded>
    );
  if (requestId)
    return (
      <Loaded read={request} title={title} width="form">
        {({ category }) => formWith({ requestId, category })}
      </Loaded>
    );
  return formWith({});
}
