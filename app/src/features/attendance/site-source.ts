import { siteFields, siteMethodLabels } from '@erp/domain/attendance/sites';
import type { Source } from '../../kit/picker';

export const siteSource: Source<'sites/list'> = {
  list: 'sites/list',
  columns: [
    { as: 'title', label: siteFields.name.label, value: (site) => site.name },
    { as: 'detail', label: siteFields.method.label, value: (site) => siteMethodLabels[site.method] },
  ],
};
