import { contract } from '@erp/domain/contract';
import { either, manages, worksIn } from '@erp/domain/core/access';
import { importsAnything } from '@erp/domain/imports/kinds';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { screen, type Feature } from '../../kit/routes';
import { importRoutes as routes, importWords } from './routes';

export const importsFeature: Feature = {
  screens: [
    screen(routes.all, importsAnything, () => import('./import-and-export-screen')),
    screen(routes.kind, importsAnything, () => import('./import-screen')),
    screen(routes.eInvoice, contract['invoices/importXml'].access, () => import('./e-invoice-screen')),
  ],
  menu: [
    {
      group: 'admin',
      label: importWords.title,
      icon: FileSpreadsheet,
      to: routes.all(),
      access: either(worksIn('admin'), manages('finance')),
    },
  ],
};
