import { contract, type ListName } from '@erp/domain/contract';
import { msg } from '@erp/domain/core/text';
import { isExportable } from '@erp/domain/exports/exportable';
import { importKinds, type ImportKind } from '@erp/domain/imports/kinds';
import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import { useMember } from '../data/use-client';
import type { Asked } from '../data/use-read';
import { useT, type Label } from '../ui/language';
import { importRoute } from './shared-routes';
import { useDownload } from './use-command';
import { useGo } from './use-go';

const importLabel = msg('Nhập từ Excel', 'Import');

const importsInto: Partial<Record<ListName, ImportKind>> = {
  'items/list': 'items',
  'customers/list': 'customers',
  'suppliers/list': 'suppliers',
  'users/list': 'staff',
  'boms/list': 'boms',
  'stock/report': 'openingStock',
  'invoices/list': 'unpaidInvoices',
};

/** A screen's tool that exports what it asked for, filters included. It is absent for what is no list or report. */
export function useExportTool(asked: Asked | undefined, title: Label) {
  const { run, isBusy } = useDownload('exports/workbook');
  const t = useT();
  if (!asked?.input || !isExportable(asked.name)) return undefined;
  const onPress = () =>
    run({ query: asked.name, input: { ...asked.input }, title: [...t(title)].slice(0, 60).join('') });
  return { label: contract['exports/workbook'].title, icon: Download, isBusy, onPress };
}

export function useImportTool(list: ListName) {
  const go = useGo();
  const { may } = useMember();
  const kind = importsInto[list];
  return kind && may(importKinds[kind].access) && { label: importLabel, icon: Upload, ...go.to(importRoute({ kind })) };
}
