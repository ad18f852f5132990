import type { Input } from '@erp/domain/contract';
import { approvalTypeLabels, roleLabels } from '@erp/domain/identity/roles';
import { useState } from 'react';
import { useMember } from '../../data/use-client';
import { ChoicesField, useField } from '../../kit/fields';
import type { Form } from '../../kit/use-command-form';
import { TickBox } from '../../ui/inputs/choices';
import { MoneyBox } from '../../ui/inputs/number-box';
import { adminWords } from './labels';

/** No limit takes a tick of its own. An emptied box means 0, so that a slip never lifts a limit. */
export function ApprovalRights({ form }: { form: Form<Input<'roles/save'>> }) {
  const { currency } = useMember().company;
  const limit = useField({ form, name: 'approvalLimit', label: roleLabels.approvalLimit });
  const [typed, setTyped] = useState(form.getValues('approvalLimit') ?? null);
  if (!limit) return null;

  const type = (amount: number | null) => {
    setTyped(amount);
    limit.onChange(amount ?? 0);
  };
  return (
    <>
      <ChoicesField form={form} name="approves" label={roleLabels.approves} options={approvalTypeLabels} />
      {limit.value !== null && <MoneyBox {...limit} currency={currency} value={typed} onChange={type} />}
      <TickBox
        label={adminWords.noLimit}
        value={limit.value === null}
        onChange={(isUnlimited) => limit.onChange(isUnlimited ? null : (typed ?? 0))}
      />
    </>
  );
}
