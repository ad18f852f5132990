import { msg } from '@erp/domain/core/text';
import type { FieldValues } from 'react-hook-form';
import { useRead } from '../../../data/use-read';
import type { Binding } from '../../../kit/fields';
import { PickField } from '../../../kit/pick-field';
import { useFormat } from '../../../kit/use-format';
import { Banner } from '../../../ui/banner';
import { moneyAccountSource } from '../../ledger/sources';

export const accountLabels = { in: msg('Vào tài khoản', 'Into account'), out: msg('Từ tài khoản', 'From account') };
export type Direction = keyof typeof accountLabels;

const m = {
  balance: msg('Số dư: {amount}', 'Balance: {amount}'),
  short: msg(
    'Tài khoản này sẽ âm {amount}. Hãy xem có khoản thu nào chưa ghi, hoặc chọn tài khoản khác.',
    'This account would be {amount} below zero. Check for money received but not entered, or choose another account.',
  ),
};

/** A cash or bank account with its balance. It only warns of an overdraft, since payments are entered out of order. */
export function AccountField<Values extends FieldValues>({
  direction,
  amount = 0,
  ...binding
}: Binding<Values> & { direction: Direction; amount?: number }) {
  const { money } = useFormat();
  const chosen: unknown = binding.form.watch(binding.name);
  const balance = useRead('finance/cash', {}).data?.accounts.find(({ key }) => key === chosen)?.balance;
  const isKnown = balance !== undefined;
  return (
    <>
      <PickField
        {...binding}
        label={accountLabels[direction]}
        hint={isKnown ? m.balance({ amount: money(balance) }) : undefined}
        source={moneyAccountSource}
      />
      {isKnown && direction === 'out' && amount > Math.max(balance, 0) && (
        <Banner tone="warning" label={m.short({ amount: money(amount - balance) })} />
      )}
    </>
  );
}
