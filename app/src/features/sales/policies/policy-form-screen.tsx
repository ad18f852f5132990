import { monthOf } from '@erp/domain/core/dates';
import { msg } from '@erp/domain/core/text';
import { policyLabel } from '@erp/domain/sales/fields';
import { policyDraft, type DiscountPolicy } from '@erp/domain/sales/policies';
import { DateField, DecimalField, MoneyField, TextField, TickField } from '../../../kit/fields';
import { FormScreen } from '../../../kit/form-screen';
import { NewOrExisting } from '../../../kit/new-or-existing';
import { useCommandForm } from '../../../kit/use-command-form';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Group } from '../../../ui/group';
import { Columns } from '../../../ui/layout';

const m = {
  save: msg('Lưu chính sách', 'Save policy'),
  minimum: msg('Tiền hàng trước chiết khấu và thuế', 'The subtotal, before discount and VAT'),
  archived: msg('Ngừng dùng', 'Archived'),
  footnote: msg('Các đơn đã gửi vẫn giữ nguyên chiết khấu của chúng.', 'Orders already submitted keep their discount.'),
};

function PolicyForm({ policy }: { policy?: DiscountPolicy }) {
  const { today } = useFormat();
  const form = useCommandForm('discountPolicies/save', {
    schema: policyDraft,
    initial: policy ?? { minOrderAmount: 0, validFrom: today, validTo: monthOf(today).to },
    onDone: useGo().back,
  });
  return (
    <FormScreen form={form} title={policyLabel} action={m.save}>
      <Group padded footnote={policy && m.footnote}>
        <TextField form={form} name="name" autoFocus={!policy} />
        <DecimalField form={form} name="percent" unit="%" />
        <MoneyField form={form} name="minOrderAmount" hint={m.minimum} />
        <Columns least={200}>
          <DateField form={form} name="validFrom" />
          <DateField form={form} name="validTo" />
        </Columns>
        {policy && <TickField form={form} name="archived" label={m.archived} />}
      </Group>
    </FormScreen>
  );
}

export default function PolicyFormScreen({ id }: { id?: string }) {
  return (
    <NewOrExisting name="discountPolicies/get" id={id}>
      {(policy) => <PolicyForm policy={policy} />}
    </NewOrExisting>
  );
}
