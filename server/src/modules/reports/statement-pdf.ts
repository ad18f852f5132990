import type { Input, RowOf } from '@erp/domain/contract';
import { dateText, moneyText, numberText } from '@erp/domain/core/format';
import { refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { partyKindOf } from '@erp/domain/finance/debts';
import { partyLabels } from '@erp/domain/parties/entities';
import { statementLabels as labels } from '@erp/domain/reports/statements';
import { letterhead, pdfFacts, pdfFile, pdfTable, signatures } from '../../kernel/documents/pdf';
import type { Handler, Reader } from '../../kernel/handlers';
import { rangeText } from './profit-and-loss-pdf';

const MAX_PRINTED_LINES = 2000;

const m = {
  file: msg('cong-no', 'statement'),
  date: msg('Ngày', 'Date'),
  preparer: msg('Người lập biểu', 'Prepared by'),
  tooLong: msg(
    'Sổ có hơn {limit} dòng. Hãy chọn kỳ ngắn hơn.',
    'This has more than {limit} lines. Choose a shorter period.',
  ),
};

type Line = RowOf<'statements/lines'>;

async function allLines(reader: Reader, input: Input<'statements/lines'>, earlier: Line[] = []): Promise<Line[]> {
  if (earlier.length >= MAX_PRINTED_LINES)
    throw refused('too_long', m.tooLong({ limit: numberText(MAX_PRINTED_LINES) }));
  const { rows, nextCursor: cursor } = await reader.read('statements/lines', { ...input, limit: 200 });
  return cursor ? allLines(reader, { ...input, cursor }, [...earlier, ...rows]) : [...earlier, ...rows];
}

export const statementPdf: Handler<'statements/pdf'> = async (caller, { language = caller.language, ...input }) => {
  const reader = { ...caller, language };
  const [statement, lines] = await Promise.all([reader.read('statements/get', input), allLines(reader, input)]);
  const money = (amount?: number) => (amount === undefined ? undefined : moneyText(amount, reader.company.currency));
  const party = partyLabels[partyKindOf[statement.kind]];
  const hasFigures = statement.closing !== undefined;
  const side = (key: 'charged' | 'settled', sign: number) =>
    hasFigures && {
      label: labels[key],
      isFigure: true,
      value: ({ amount = 0 }: Line) => (amount * sign > 0 ? money(amount * sign) : undefined),
      total: money(statement[key]),
    };
  return pdfFile(`${m.file[language]}-${input.from}-${input.to}`, {
    content: [
      letterhead(reader, labels.title, rangeText(input)),
      pdfFacts(reader, [
        [party, statement.partyName],
        [labels.opening, money(statement.opening)],
        [labels.closing, money(statement.closing)],
      ]),
      {
        fontSize: 8.5,
        stack: [
          pdfTable<Line>(
            reader,
            [
              { label: m.date, value: (line) => dateText(line.date) },
              { label: labels.document, value: (line) => line.reference },
              { label: labels.what, grows: true, value: (line) => line.what },
              side('charged', 1),
              side('settled', -1),
              hasFigures && {
                label: labels.balance,
                isFigure: true,
                value: (line) => money(line.balance),
                total: money(statement.closing),
              },
            ],
            lines,
          ),
        ],
      },
      signatures(reader, [m.preparer, party]),
    ],
  });
};
