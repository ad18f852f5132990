import * as z from 'zod';
import { either, manages, type Rights } from '../core/access';
import { keysOf } from '../core/collections';
import { msg, type Text } from '../core/text';
import { financeContract } from '../finance/contract';
import { identityContract } from '../identity/contract';
import { inventoryContract } from '../inventory/contract';
import { partiesContract } from '../parties/contract';
import { productionContract } from '../production/contract';

export const MAX_IMPORT_ROWS = 100_000;

/** In the order in which a company moves in: each may name records of those above it. Each takes its screen's rights. */
export const importKinds = {
  items: { label: msg('Hàng hóa', 'Items'), access: inventoryContract['items/save'].access },
  customers: { label: msg('Khách hàng', 'Customers'), access: partiesContract['customers/save'].access },
  suppliers: { label: msg('Nhà cung cấp', 'Suppliers'), access: partiesContract['suppliers/save'].access },
  staff: { label: msg('Nhân viên', 'Staff'), access: identityContract['users/save'].access },
  boms: { label: msg('Định mức vật tư', 'Bills of materials'), access: productionContract['boms/save'].access },
  openingStock: { label: msg('Tồn kho đầu kỳ', 'Opening stock'), access: manages('finance') },
  unpaidInvoices: {
    label: msg('Hóa đơn còn nợ', 'Unpaid invoices'),
    access: financeContract['invoices/saveOpening'].access,
  },
} satisfies Record<string, { label: Text; access: Rights }>;
export type ImportKind = keyof typeof importKinds;
export const importKind = z.enum(keysOf(importKinds));

export const importsAnything = either(...Object.values(importKinds).map(({ access }) => access));
