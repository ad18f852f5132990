/** A company on 10 March 2027, with its sales people and one customer. */
export async function openShop(server) {
  server.clock.set('2027-03-10T03:00:00Z');
  const company = await server.company();
  const { admin, hire, addItem, addCustomer, receive } = company;
  const [rep, head, storekeeper] = [await hire('salesRep'), await hire('salesHead'), await hire('storekeeper')];
  const customer = await addCustomer();
  const linesOf = (wanted) => wanted.map(([item, qty, more]) => ({ itemId: item.id, qty: String(qty), ...more }));
  const submit = (wanted, more = {}) =>
    rep.call('orders/submit', { customerId: customer.id, lines: linesOf(wanted), ...more });

  return {
    ...company,
    rep,
    head,
    storekeeper,
    customer,
    submit,
    async stocked(draft, qty, unitCost = '1000') {
      const item = await addItem(draft);
      await receive(item, qty, { unitCost });
      return item;
    },
    policy: (more = {}) =>
      head.call('discountPolicies/save', {
        name: '5%',
        percent: '5',
        minOrderAmount: 1_000_000,
        validFrom: '2027-03-01',
        validTo: '2027-03-31',
        ...more,
      }),
    confirmed: async (wanted, more = {}) => head.call('orders/confirm', { id: (await submit(wanted, more)).id }),
    deliver: ({ id }, wanted = undefined) =>
      storekeeper.call('orders/deliver', { id, lines: wanted && linesOf(wanted) }),
    takeBack: ({ id }, wanted) => head.call('orders/return', { id, lines: linesOf(wanted) }),
    stockOf: (item) => admin.call('stock/byItem', { itemId: item.id }),
  };
}
