import type { exportsContract } from '@erp/domain/exports/contract';
import type { importsContract } from '@erp/domain/imports/contract';
import type { ServerModule } from '../../kernel/handlers';
import type { OnLeaving } from '../identity/save-users';
import { importXml, readXml } from './einvoice/import-einvoice';
import { exportAll } from './export/export-all';
import { exportQuery } from './export/export-query';
import { listRecordIds, listStockLots } from './export/whole-tables';
import { commitImport, previewImport, type Importers } from './import-file';
import { boms } from './kinds/boms';
import { items } from './kinds/items';
import { openingStock } from './kinds/opening-stock';
import { parties } from './kinds/parties';
import { staff } from './kinds/staff';
import { unpaidInvoices } from './kinds/unpaid-invoices';
import { getProgress } from './progress';
import { downloadTemplate } from './template';

export function imports(onLeaving: OnLeaving): ServerModule<typeof importsContract & typeof exportsContract> {
  const importers: Importers = {
    items,
    customers: parties('customer'),
    suppliers: parties('supplier'),
    staff: staff(onLeaving),
    boms,
    openingStock,
    unpaidInvoices,
  };
  return {
    handlers: {
      'imports/template': downloadTemplate(importers),
      'imports/preview': previewImport(importers),
      'imports/commit': commitImport(importers),
      'imports/progress': getProgress,
      'invoices/readXml': readXml,
      'invoices/importXml': importXml,
      'exports/workbook': exportQuery,
      'exports/all': exportAll(),
      'exports/stockLots': listStockLots,
      'exports/recordIds': listRecordIds,
    },
  };
}
