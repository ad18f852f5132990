import { sumMoney } from '@erp/domain/core/numbers';
import { msg } from '@erp/domain/core/text';
import { accountLabel } from '@erp/domain/ledger/accounts';
import { categoryLabel } from '@erp/domain/ledger/categories';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { DateField, MoneyField, TextField } from '../../kit/fields';
import { FormScreen } from '../../kit/form-screen';
import { PickField } from '../../kit/pick-field';
import { useCommandForm } from '../../kit/use-command-form';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Group } from '../../ui/group';
import { Chips } from '../../ui/inputs/choices';
import { useT, words } from '../../ui/language';
import { Columns } from '../../ui/layout';
import { useLockHint } from './use-lock-hint';
import { ledgerRoutes, ledgerWords } from './routes';
import { categorySource, manualAccountSource } from './sources';

const m = {
  template: msg('Mẫu bút toán', 'Template'),
  line: msg('Dòng {number}', 'Line {number}'),
  debit: msg('Nợ, dòng {number}', 'Debit {number}'),
  credit: msg('Có, dòng {number}', 'Credit {number}'),
  addLine: msg('Thêm dòng', 'Add line'),
  post: msg('Ghi sổ', 'Post entry'),
  balanced: msg('Nợ và Có đã cân', 'Debits equal credits'),
  off: msg('Còn lệch {amount}', '{amount} out of balance'),
};

const templateLabels = {
  wages: msg('Trả lương', 'Wages'),
  depreciation: msg('Khấu hao', 'Depreciation'),
  vat: msg('Nộp thuế GTGT', 'VAT payment'),
};
const templates = {
  wages: [{ account: 'opex', category: 'wages' }, { account: 'bank' }],
  depreciation: [{ account: 'opex', category: 'depreciation' }, { account: 'depreciation' }],
  vat: [{ account: 'outputVat' }, { account: 'inputVat' }, { account: 'bank' }],
};

export default function EntryFormScreen() {
  const t = useT();
  const go = useGo();
  const { money, today } = useFormat();
  const [template, setTemplate] = useState<keyof typeof templates>();
  const form = useCommandForm('journal/post', {
    initial: { date: today, lines: [{}, {}] },
    onDone: ({ id }) => (id ? go.replace(ledgerRoutes.entry({ id })) : go.back()),
  });
  const { fields, append, remove, replace } = useFieldArray({ control: form.control, name: 'lines' });
  const lines = form.watch('lines');
  const amounts = lines
    .flatMap(({ debit, credit }) => [debit, credit && -credit])
    .flatMap((amount) => (amount && Number.isSafeInteger(amount) ? amount : []));
  const difference = Math.abs(sumMoney(amounts));

  function startFrom(key: keyof typeof templates) {
    setTemplate(key);
    replace(templates[key].map((line, index) => ({ ...lines[index], ...line })));
    form.setValue('memo', t(templateLabels[key]));
  }

  return (
    <FormScreen
      form={form}
      title={ledgerWords.newEntry}
      action={m.post}
      footer={
        amounts.length > 0 && (
          <Badge
            tone={difference ? 'warning' : 'good'}
            label={difference ? m.off({ amount: money(difference) }) : m.balanced}
          />
        )
      }
    >
      <Chips label={m.template} options={templateLabels} value={template} onChange={startFrom} />
      <Group padded>
        <TextField form={form} name="memo" label={ledgerWords.memo} />
        <DateField form={form} name="date" label={words.date} hint={useLockHint(form.watch('date'))} />
      </Group>
      {fields.map(({ id }, index) => (
        <Group
          key={id}
          padded
          title={m.line({ number: index + 1 })}
          action={fields.length > 2 && { label: words.remove, onPress: () => remove(index) }}
        >
          <PickField form={form} name={`lines.${index}.account`} label={accountLabel} source={manualAccountSource} />
          {lines[index]?.account === 'opex' && (
            <PickField form={form} name={`lines.${index}.category`} label={categoryLabel} source={categorySource} />
          )}
          <Columns>
            <MoneyField form={form} name={`lines.${index}.debit`} label={m.debit({ number: index + 1 })} />
            <MoneyField form={form} name={`lines.${index}.credit`} label={m.credit({ number: index + 1 })} />
          </Columns>
        </Group>
      ))}
      <Button icon={Plus} label={m.addLine} onPress={() => append({ account: '' })} />
    </FormScreen>
  );
}
