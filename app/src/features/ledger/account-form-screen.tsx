import { msg } from '@erp/domain/core/text';
import { accountDraft, accountKindLabels, accountLabel, accountWords, type Account } from '@erp/domain/ledger/accounts';
import { standardName } from '@erp/domain/setup/standard-names';
import { useRead } from '../../data/use-read';
import { ChoiceField, TextField } from '../../kit/fields';
import { FormScreen } from '../../kit/form-screen';
import { Loaded } from '../../kit/loaded';
import { PickField } from '../../kit/pick-field';
import type { Source } from '../../kit/picker';
import { useCommandForm } from '../../kit/use-command-form';
import { useGo } from '../../kit/use-go';
import { Group } from '../../ui/group';
import { useT } from '../../ui/language';

const m = {
  code: msg('Số hiệu', 'Code'),
  name: msg('Tên tài khoản', 'Name'),
  bank: msg('Ngân hàng', 'Bank'),
  none: msg('Không có', 'None'),
  save: msg('Lưu tài khoản', 'Save account'),
  qr: msg(
    'Hóa đơn bán ra sẽ hiện mã VietQR của tài khoản đầu tiên có đủ hai mục này.',
    'Sales invoices show a VietQR for the first account that has both of these.',
  ),
};

const { money, asset, liability, equity } = accountKindLabels;

const bankSource: Source<'banks/list'> = {
  list: 'banks/list',
  keyOf: (bank) => bank.bin,
  columns: [
    { as: 'title', label: m.bank, value: (bank) => bank.shortName },
    { as: 'detail', label: m.name, value: (bank) => bank.name },
  ],
};

function AccountForm({ account }: { account?: Account }) {
  const go = useGo();
  const shownName = useT()(standardName(account?.name ?? ''));
  const form = useCommandForm('accounts/save', {
    schema: accountDraft,
    initial: account ? { ...account, name: shownName, kind: undefined } : { kind: 'money' },
    // A standard name that is left alone goes on reading in each person's language.
    prepare: ({ name, ...rest }) => (name === shownName ? rest : { ...rest, name }),
    onDone: go.back,
  });
  return (
    <FormScreen form={form} title={account ? accountLabel : accountWords.add} action={m.save}>
      <Group padded>
        {!account && (
          <ChoiceField
            form={form}
            name="kind"
            label={accountWords.kind}
            options={{ money, asset, liability, equity }}
          />
        )}
        <TextField form={form} name="code" label={m.code} />
        <TextField form={form} name="name" label={m.name} />
      </Group>
      {(account?.kind ?? form.watch('kind')) === 'money' && account?.key !== 'cash' && (
        <Group padded footnote={m.qr}>
          <PickField form={form} name="bankBin" label={m.bank} source={bankSource} placeholder={m.none} />
          <TextField form={form} name="bankNumber" label={accountWords.bankNumber} autoCapitalize="characters" />
        </Group>
      )}
    </FormScreen>
  );
}

export default function AccountFormScreen({ account: key }: { account?: string }) {
  return (
    <Loaded read={useRead('accounts/list', { limit: 200 })} title={accountLabel} width="form">
      {({ rows }) => <AccountForm account={rows.find((account) => account.key === key)} />}
    </Loaded>
  );
}
