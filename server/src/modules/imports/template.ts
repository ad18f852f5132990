import { msg, translate } from '@erp/domain/core/text';
import { accessTo } from '@erp/domain/core/fields';
import { importKinds } from '@erp/domain/imports/kinds';
import { writeWorkbook } from '../../kernel/documents/workbook';
import type { Handler } from '../../kernel/handlers';
import type { Importers } from './import-file';

/** In these rows the columns of codes are formatted as text, so that Excel keeps the zeros of what is typed there. */
const PREPARED_ROWS = 150;

const m = {
  name: msg('Mẫu nhập {kind}', '{kind} template'),
  guide: msg('Hướng dẫn', 'Guide'),
  headings: [
    msg('Cột', 'Column'),
    msg('Bắt buộc', 'Required'),
    msg('Ví dụ', 'Example'),
    msg('Có thể ghi', 'Words it takes'),
  ],
  yes: msg('Có', 'Yes'),
};

/** The examples are on a sheet of their own, where they cannot be imported by mistake. */
export const downloadTemplate =
  (importers: Importers): Handler<'imports/template'> =>
  (reader, { kind }) => {
    const { language, role, sees } = reader;
    const { label } = importKinds[kind];
    const required = [...importers[kind].required.map(([first]) => first), 'fullName', kind === 'items' && 'name'];
    const columns = Object.entries(importers[kind].columns).filter(
      ([, { example, field, reveals = [] }]) =>
        example !== undefined && reveals.every(sees) && (!field || accessTo(role.fieldRules, field) === 'write'),
    );
    const blankRow = columns.map(([, { type }]) => (type === 'code' ? '' : null));

    return writeWorkbook(reader, m.name({ kind: label })[language], [
      {
        name: label[language],
        headings: columns.map(([, column]) => column.label[language]),
        rows: Array.from({ length: PREPARED_ROWS }, () => blankRow),
      },
      {
        name: m.guide[language],
        headings: m.headings.map((heading) => heading[language]),
        rows: columns.map(([key, column]) => [
          column.label[language],
          required.includes(key) ? m.yes[language] : null,
          translate(column.example ?? '', language),
          Object.values(column.choices ?? {})
            .map((choice) => choice.label[language])
            .join(', '),
        ]),
      },
    ]);
  };
