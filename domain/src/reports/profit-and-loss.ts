import * as z from 'zod';
import { code, date, name } from '../core/schemas';
import { msg, type Text } from '../core/text';
import { figureOf } from '../ledger/figures';
import { ledgerViewLabels, type LedgerView } from '../ledger/journal';
import { standardName } from '../setup/standard-names';

export const profitLabels = {
  grossProfit: msg('Lợi nhuận gộp', 'Gross profit'),
  netProfit: msg('Lợi nhuận ròng', 'Net profit'),
};

export const profitColumns = {
  current: msg('Kỳ này', 'This period'),
  previous: msg('Kỳ trước', 'Period before'),
  change: msg('Thay đổi', 'Change'),
};

export const earnings = z.object({
  from: z.string(),
  to: z.string(),
  revenue: figureOf('revenue'),
  cogs: figureOf('cogs'),
  grossProfit: figureOf('revenue', 'cogs'),
  opex: figureOf('opex'),
  netProfit: figureOf('revenue', 'opex'),
});

export const profitAndLoss = earnings.extend({
  from: date,
  to: date,
  previous: earnings,
  categories: z.array(z.object({ code, name, amount: figureOf('opex'), previous: figureOf('opex') })),
});

export interface ProfitLine {
  label: Text;
  amount: number;
  previous: number;
  level: 'result' | 'account' | 'category';
  /** Where its documents are listed. */
  view?: { account: LedgerView; category?: string };
}

/** The report's lines, as the screen and the PDF both set them. Those that a field rule hides are left out. */
export function profitLines(report: z.infer<typeof profitAndLoss>): ProfitLine[] {
  const figures = (key: Exclude<keyof typeof report.previous, 'from' | 'to'>) => ({
    amount: report[key],
    previous: report.previous[key],
  });
  const account = (key: 'revenue' | 'cogs' | 'opex') =>
    ({ label: ledgerViewLabels[key], level: 'account', view: { account: key }, ...figures(key) }) as const;
  const result = (key: keyof typeof profitLabels) =>
    ({ label: profitLabels[key], level: 'result', ...figures(key) }) as const;
  const categories = report.categories.map(
    ({ code, name, amount, previous }) =>
      ({
        label: standardName(name),
        level: 'category',
        view: { account: 'opex', category: code },
        amount,
        previous,
      }) as const,
  );
  return [
    account('revenue'),
    account('cogs'),
    result('grossProfit'),
    account('opex'),
    ...categories,
    result('netProfit'),
  ].flatMap(({ amount, previous = 0, ...line }) => (amount === undefined ? [] : { ...line, amount, previous }));
}

/** "+12%". There is none from a base that is zero or a loss. */
export function changeText(amount: number | undefined, previous: number | undefined): string | undefined {
  if (amount === undefined || previous === undefined || previous <= 0) return undefined;
  const percent = Math.round(((amount - previous) / previous) * 100);
  return percent > 999 ? '>+999%' : `${percent > 0 ? '+' : ''}${percent}%`;
}
