import { expect } from 'vitest';

export const MARCH = { from: '2027-03-01', to: '2027-03-31' };

/** A company on 10 March 2027, with an accountant whose papers the administrator approves. */
export async function openBooks(server) {
  server.clock.set('2027-03-10T03:00:00Z');
  const company = await server.company();
  const { admin, hire, addCustomer, receive } = company;
  const accountant = await hire('accountant');
  const customer = await addCustomer();
  const supplier = await admin.call('suppliers/save', { name: 'HTX Ea Kao' });
  let count = 0;

  const approve = ({ approvalId }) => admin.call('approvals/decide', { id: approvalId, decision: 'approved' });
  const draftOf = (kind, amount, more = {}) => {
    const partyId = (kind === 'payable' ? supplier : customer).id;
    return { kind, partyId, number: String((count += 1)), date: '2027-03-10', dueDate: '2027-03-20', amount, ...more };
  };

  return {
    ...company,
    accountant,
    customer,
    supplier,
    approve,
    draftOf,
    async invoice(kind, amount, more = {}) {
      const submitted = await accountant.call('invoices/submit', draftOf(kind, amount, more));
      await approve(submitted);
      return accountant.call('invoices/get', { id: submitted.id });
    },
    async spend(amount, category = 'other') {
      const request = await accountant.call('requests/submit', { type: 'spend', amount, category });
      await approve(request);
      return request;
    },
    buy: async (item, qty, unitCost) => (await receive(item, qty, { unitCost: String(unitCost) })).moves[0],
    async sell(item, qty) {
      const { id } = await admin.call('orders/submit', {
        customerId: customer.id,
        lines: [{ itemId: item.id, qty: String(qty) }],
      });
      await admin.call('orders/confirm', { id });
      await admin.call('orders/deliver', { id });
      return (await admin.call('invoices/list')).rows.find((invoice) => invoice.orderId === id);
    },
    pay: (invoice, amount, more = {}) => accountant.call('payments/record', { invoiceId: invoice.id, amount, ...more }),
    reread: ({ id }) => accountant.call('invoices/get', { id }),
    profit: (period = MARCH) => admin.call('finance/profitAndLoss', period),
    async expectAgreement() {
      const { checks } = await admin.call('finance/booksAgree');
      expect(checks.filter((check) => !check.agrees)).toEqual([]);
    },
  };
}
