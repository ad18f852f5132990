import { operationOf, type Input, type Output, type QueryName } from '@erp/domain/contract';
import { groupBy } from '@erp/domain/core/collections';
import { balance } from '@erp/domain/core/schemas';
import { msg } from '@erp/domain/core/text';
import { profitLines } from '@erp/domain/reports/profit-and-loss';
import * as z from 'zod';
import type { Reader } from '../../../kernel/handlers';
import type { Sheet } from '../../../ports';
import { headings } from './headings';
import { layouts } from './layouts';
import { leavesOf, valueAt } from './leaves';
import { recordLeaves } from './read-pages';
import { headingOf, tableOf } from './table';

const summary = msg('Tổng hợp', 'Summary');

const profitSheet = z.object({ lines: z.array(z.object({ label: z.string(), amount: balance, previous: balance })) });

/** Profit and loss is set in lines, as on its screen and PDF. */
async function readReport({ read, language }: Reader, name: QueryName, input: object) {
  const answer: unknown = await read(name, input as Input<QueryName>);
  if (name !== 'finance/profitAndLoss') return { answer, leaves: recordLeaves(name) };
  const lines = profitLines(answer as Output<typeof name>).map((line) => ({
    ...line,
    label: (line.level === 'category' ? '    ' : '') + line.label[language],
  }));
  return { answer: { lines }, leaves: leavesOf(profitSheet) };
}

/** A sheet for each table in a report, and one for its single figures. */
export async function reportSheets(reader: Reader, name: QueryName, input: object = {}): Promise<Sheet[]> {
  const { language } = reader;
  const { title } = operationOf(name);
  const layout = layouts[name] ?? {};
  const { answer, leaves } = await readReport(reader, name, input);
  const groups = groupBy(leaves, (leaf) => leaf.within);
  const singles = tableOf(reader, groups.get(undefined) ?? [], layout);
  groups.delete(undefined);

  const sheets = [...groups].map(([within = '', own]): Sheet => {
    const path = within.split('.');
    const table = tableOf(reader, own, layout, path.length);
    const records = (valueAt(answer, path) ?? []) as unknown[];
    const isShown = table.headings.length > 0;
    const label = groups.size > 1 && isShown ? headingOf(path.slice(0, 1), layout) : title;
    return { name: label[language], headings: table.headings, rows: records.flatMap(table.rowsOf) };
  });
  const tables = sheets.filter((sheet) => sheet.headings.length);
  if (tables.length && !singles.headings.length) return tables;

  const [values = []] = singles.rowsOf(answer);
  return [
    ...tables,
    {
      name: summary[language],
      headings: [headings.label[language], headings.value[language]],
      rows: singles.headings.map((heading, index) => [heading, values[index]]),
    },
  ];
}
