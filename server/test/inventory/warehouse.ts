/** A new company, with short ways to move its stock and read its books. */
export async function warehouse(server) {
  const company = await server.company();
  const { admin, companyId } = company;
  const [first] = (await admin.call('locations/list')).rows;
  const move = (type, item, { by = admin, ...input }) => by.call('stock/move', { type, itemId: item.id, ...input });
  const stockOf = (item) => admin.call('stock/byItem', { itemId: item.id });

  async function confirm(item, qty, customer) {
    const customerId = (customer ?? (await company.addCustomer())).id;
    const { id } = await admin.call('orders/submit', { customerId, lines: [{ itemId: item.id, qty: String(qty) }] });
    return admin.call('orders/confirm', { id });
  }

  return {
    ...company,
    first,
    stockOf,
    confirm,
    sell: async (item, qty, customer) => admin.call('orders/deliver', { id: (await confirm(item, qty, customer)).id }),
    issue: (item, qty, more = {}) => move('issue', item, { qty: String(qty), ...more }),
    count: (item, qty, more = {}) => move('count_adjust', item, { countedQty: String(qty), ...more }),
    transfer: (item, qty, to, more = {}) => move('transfer', item, { qty: String(qty), toLocationId: to.id, ...more }),
    addLocation: (code, warehouseId = first.warehouseId) => admin.call('locations/save', { warehouseId, code }),
    lotsOf: async (item) =>
      (await stockOf(item)).lots.map((lot) => `${lot.serialNo ?? lot.lotNo ?? ''}@${lot.locationCode} ${lot.qty}`),
    alerts: async (person = admin) =>
      (await person.call('notifications/list')).rows.filter(({ kind }) => kind !== 'order'),
    /** Each account's balance, debits positive, without those at 0. */
    async books() {
      const sums = 'select account, sum(amount)::bigint from journal_lines where company_id = $1 group by 1';
      const rows = await server.sql(sums, [companyId]);
      return Object.fromEntries(rows.filter(({ sum }) => sum).map(({ account, sum }) => [account, sum]));
    },
  };
}
