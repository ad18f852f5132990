import { daysText } from '@erp/domain/calendar/work-calendar';
import { date } from '@erp/domain/core/schemas';
import { msg } from '@erp/domain/core/text';
import { requestDrafts, type RequestDraft } from '@erp/domain/requests/entities';
import { halfDaysOf, leaveTypeLabels } from '@erp/domain/requests/leave';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useRead } from '../../data/use-read';
import { ChoiceField, DateField, TickField } from '../../kit/fields';
import type { Form } from '../../kit/use-command-form';
import { Group } from '../../ui/group';
import { Chips } from '../../ui/inputs/choices';
import { Columns, Stack } from '../../ui/layout';
import { Fact } from '../../ui/row';
import { leftOf, useBalance } from './use-balance';

const m = {
  part: msg('Buổi nghỉ', 'Part of the day'),
  startsAtNoon: msg('Ngày đầu chỉ nghỉ buổi chiều', 'First day: afternoon only'),
  endsAtNoon: msg('Ngày cuối chỉ nghỉ buổi sáng', 'Last day: morning only'),
  days: msg('Số ngày nghỉ', 'Working days off'),
  left: msg('Phép năm còn sau đơn này', 'Annual leave left after this'),
  overdrawn: msg(
    'Đơn này vượt số phép năm còn lại. Bạn vẫn gửi được, hoặc chọn nghỉ không lương.',
    'This is more annual leave than you have left. You can still send it, or choose unpaid leave.',
  ),
};

const parts = {
  whole: msg('Cả ngày', 'All day'),
  morning: msg('Sáng', 'Morning'),
  afternoon: msg('Chiều', 'Afternoon'),
};

export function LeaveFields({ form }: { form: Form<RequestDraft> }) {
  const { control, setValue, getValues } = form;
  const [from, to, leaveType, startsAtNoon, endsAtNoon] = useWatch({
    control,
    name: ['from', 'to', 'leaveType', 'startsAtNoon', 'endsAtNoon'],
  });
  const calendar = useRead('calendar/get', {}).data;
  const balance = useBalance(from);

  useEffect(() => {
    if (from && date.safeParse(from).success && from > (getValues('to') ?? '')) setValue('to', from);
  }, [from, getValues, setValue]);

  const leave = requestDrafts.leave.safeParse({ type: 'leave', from, to, leaveType, startsAtNoon, endsAtNoon }).data;
  const halves = leave && calendar && halfDaysOf(calendar, leave);
  const charged = leaveType === 'annual' ? halves?.filter((half) => half.date.slice(0, 4) === from?.slice(0, 4)) : [];
  const left = balance && charged && leftOf(balance.annualLeave).minus(charged.length / 2);
  const isOverdrawn = leaveType === 'annual' && left?.lt(0);

  function choosePart(part: keyof typeof parts) {
    setValue('startsAtNoon', part === 'afternoon');
    setValue('endsAtNoon', part === 'morning');
  }

  return (
    <>
      <Group padded>
        <ChoiceField form={form} name="leaveType" options={leaveTypeLabels} />
        <Columns least={190}>
          <DateField form={form} name="from" />
          <DateField form={form} name="to" />
        </Columns>
        {from === to && !(startsAtNoon && endsAtNoon) ? (
          <Chips
            label={m.part}
            options={parts}
            value={startsAtNoon ? 'afternoon' : endsAtNoon ? 'morning' : 'whole'}
            onChange={choosePart}
          />
        ) : (
          <Stack>
            <TickField form={form} name="startsAtNoon" label={m.startsAtNoon} />
            <TickField form={form} name="endsAtNoon" label={m.endsAtNoon} />
          </Stack>
        )}
      </Group>
      {halves && (
        <Group footnote={isOverdrawn ? m.overdrawn : undefined}>
          <Fact label={m.days} value={daysText(halves.length / 2)} isStrong />
          <Fact label={m.left} value={left && daysText(left.toFixed())} tone={isOverdrawn ? 'bad' : undefined} />
        </Group>
      )}
    </>
  );
}
