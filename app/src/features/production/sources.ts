import { msg } from '@erp/domain/core/text';
import { itemFields } from '@erp/domain/inventory/items';
import { bomFields, productLabel } from '@erp/domain/production/boms';
import { lineFields } from '@erp/domain/production/lines';
import type { Source } from '../../kit/picker';
import { lineLooks } from './labels';

const components = msg('{count} thành phần', '{count} components', '1 component');

export const bomSource: Source<'boms/list'> = {
  list: 'boms/list',
  columns: [
    { as: 'title', label: productLabel, value: (bom) => (bom.name ? `${bom.itemName} · ${bom.name}` : bom.itemName) },
    { as: 'detail', label: itemFields.sku.label, value: (bom) => bom.sku },
    { as: 'detail', label: bomFields.lines.label, value: (bom) => components({ count: bom.componentCount }) },
  ],
};

export const lineSource: Source<'productionLines/list'> = {
  list: 'productionLines/list',
  columns: [
    { as: 'title', label: lineFields.name.label, value: (line) => line.name },
    { as: 'detail', label: lineFields.workshop.label, value: (line) => line.workshop },
    { as: 'status', label: lineFields.status.label, value: (line) => lineLooks[line.status] },
  ],
};
