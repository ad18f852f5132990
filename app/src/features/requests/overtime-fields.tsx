import { hoursText } from '@erp/domain/calendar/work-calendar';
import { numberText } from '@erp/domain/core/format';
import { quantity } from '@erp/domain/core/schemas';
import { msg } from '@erp/domain/core/text';
import type { RequestDraft } from '@erp/domain/requests/entities';
import { useWatch } from 'react-hook-form';
import { DateField, DecimalField } from '../../kit/fields';
import type { Form } from '../../kit/use-command-form';
import { Group } from '../../ui/group';
import { Columns } from '../../ui/layout';
import { Fact } from '../../ui/row';
import { takenOf, useBalance } from './use-balance';

const m = {
  unit: msg('giờ', 'hours'),
  month: msg('Cả tháng, tính cả đơn này', 'That month, with this'),
  outOf: msg('{part} / {whole}', '{part} of {whole}'),
  overCap: msg(
    'Số giờ này vượt mức tăng ca cho phép trong tháng. Người duyệt sẽ được cảnh báo.',
    'This is over the month’s legal cap. The approver will be warned.',
  ),
};

export function OvertimeFields({ form }: { form: Form<RequestDraft> }) {
  const [date, hours] = useWatch({ control: form.control, name: ['date', 'hours'] });
  const used = useBalance(date)?.monthOvertime;
  const total = used && takenOf(used).plus(quantity.safeParse(hours).data ?? 0);
  return (
    <>
      <Group padded>
        <Columns least={190}>
          <DateField form={form} name="date" />
          <DecimalField form={form} name="hours" unit={m.unit} autoFocus />
        </Columns>
      </Group>
      {used && total && (
        <Group footnote={total.gt(used.allowed) ? m.overCap : undefined}>
          <Fact
            label={m.month}
            value={m.outOf({ part: numberText(total), whole: hoursText(used.allowed) })}
            tone={total.gt(used.allowed) ? 'bad' : undefined}
          />
        </Group>
      )}
    </>
  );
}
