import { invoiceLabel } from '@erp/domain/finance/fields';
import { invoiceName } from '@erp/domain/finance/invoices';
import { useRead } from '../../../data/use-read';
import { Loaded } from '../../../kit/loaded';
import { InvoiceForm } from './invoice-form';

export default function EditInvoiceScreen({ id }: { id: string }) {
  return (
    <Loaded read={useRead('invoices/get', { id })} title={invoiceLabel} width="form">
      {(invoice) => <InvoiceForm title={invoiceName(invoice)} initial={invoice} />}
    </Loaded>
  );
}
