import { dateText, moneyText } from '@erp/domain/core/format';
import type { Period } from '@erp/domain/core/dates';
import { inEachLanguage, msg } from '@erp/domain/core/text';
import { changeText, profitColumns, profitLines, type ProfitLine } from '@erp/domain/reports/profit-and-loss';
import { letterhead, pdfFile, pdfTable, signatures } from '../../kernel/documents/pdf';
import type { Handler } from '../../kernel/handlers';

const m = {
  title: msg('Báo cáo kết quả kinh doanh', 'Profit and loss'),
  file: msg('lai-lo', 'profit-and-loss'),
  range: msg('Từ {from} đến {to}', '{from} to {to}'),
  line: msg('Chỉ tiêu', 'Line'),
  footnote: msg(
    'Kỳ trước: {before}. Lập từ sổ nhật ký ngày {today}, trước thuế thu nhập doanh nghiệp.',
    'Period before: {before}. Compiled from the journal on {today}, before corporate income tax.',
  ),
  signers: [
    msg('Người lập biểu', 'Prepared by'),
    msg('Kế toán trưởng', 'Chief accountant'),
    msg('Giám đốc', 'Director'),
  ],
};

export const rangeText = ({ from, to }: Period) => m.range({ from: dateText(from), to: dateText(to) });

const labelOf = ({ label, level }: ProfitLine) =>
  level === 'category' ? inEachLanguage((language) => `–  ${label[language]}`) : label;

export const profitAndLossPdf: Handler<'finance/profitAndLossPdf'> = async (
  caller,
  { language = caller.language, ...period },
) => {
  const reader = { ...caller, language };
  const report = await reader.read('finance/profitAndLoss', period);
  const money = (amount: number) => moneyText(amount, reader.company.currency);
  return pdfFile(`${m.file[language]}-${period.from}-${period.to}`, {
    content: [
      letterhead(reader, m.title, rangeText(period)),
      pdfTable<ProfitLine>(
        reader,
        [
          { label: m.line, grows: true, value: labelOf },
          { label: profitColumns.current, isFigure: true, value: (line) => money(line.amount) },
          { label: profitColumns.previous, isFigure: true, value: (line) => money(line.previous) },
          { label: profitColumns.change, isFigure: true, value: (line) => changeText(line.amount, line.previous) },
        ],
        profitLines(report),
        (line) => line.level === 'result',
      ),
      {
        text: m.footnote({ before: rangeText(report.previous), today: dateText(reader.today) })[language],
        fontSize: 8,
      },
      signatures(reader, m.signers),
    ],
  });
};
