import { warehouse } from '../inventory/warehouse';

/** A new company with a foreman and one line. */
export async function workshop(server) {
  const company = await warehouse(server);
  const foreman = await company.hire('foreman');
  const line = await foreman.call('productionLines/save', { name: 'Máy rang 1', workshop: 'Xưởng rang' });
  const linesFrom = (parts) =>
    parts.map(([item, qty = 1, loss = 0]) => ({ itemId: item.id, qtyPerUnit: String(qty), lossPct: String(loss) }));
  return {
    ...company,
    foreman,
    line,
    /** Each part is `[item, quantity per unit, loss %]`. */
    addBom: (product, parts, more = {}) =>
      foreman.call('boms/save', { productItemId: product.id, lines: linesFrom(parts), ...more }),
    plan: (bom, qty, more = {}) =>
      foreman.call('productionOrders/save', { lineId: line.id, bomId: bom.id, plannedQty: String(qty), ...more }),
    act: (verb, { id }, more = {}) => foreman.call(`productionOrders/${verb}`, { id, ...more }),
    record: ({ id }, good, scrap = 0, more = {}) =>
      foreman.call('productionOrders/record', { id, goodQty: String(good), scrapQty: String(scrap), ...more }),
  };
}
