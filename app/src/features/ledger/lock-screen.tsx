import { monthOf } from '@erp/domain/core/dates';
import { dateText } from '@erp/domain/core/format';
import { msg } from '@erp/domain/core/text';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState } from 'react';
import { useMember } from '../../data/use-client';
import { DateField, TextField } from '../../kit/fields';
import { FormSheet } from '../../kit/form-screen';
import { ListScreen } from '../../kit/list-screen';
import { useCommandForm } from '../../kit/use-command-form';
import { useFormat } from '../../kit/use-format';
import { Banner } from '../../ui/banner';
import { words } from '../../ui/language';
import { ledgerWords } from './routes';

const m = {
  through: msg('Khóa đến hết ngày', 'Closed up to and including'),
  hint: msg('Chọn ngày sớm hơn hoặc bỏ trống để mở lại.', 'Choose an earlier date, or none, to reopen.'),
  close: msg('Khóa sổ', 'Close the books'),
  reopen: msg('Mở lại sổ', 'Reopen the books'),
  change: msg('Khóa hoặc mở lại', 'Close or reopen'),
  closedTo: msg('Khóa đến {date}', 'Closed to {date}'),
  allOpen: msg('Mở tất cả các kỳ', 'Every period open'),
  reopened: msg('Mở lại', 'Reopened'),
  current: msg(
    'Sổ đã khóa đến hết ngày {date}. Chứng từ đề ngày trước đó sẽ ghi vào ngày kế tiếp.',
    'The books are closed to {date}. A document dated then or earlier posts on the day after.',
  ),
  empty: msg('Chưa khóa sổ tháng nào', 'No month has been closed'),
  emptyDetail: msg(
    'Sau khi khóa, báo cáo của tháng đó không đổi nữa.',
    'Once a month is closed, its reports no longer change.',
  ),
};

function LockSheet({ onClose }: { onClose(): void }) {
  const current = useMember().company.lockDate;
  const form = useCommandForm('lockDates/set', {
    initial: { lockDate: monthOf(useFormat().today, -1).to },
    onDone: onClose,
  });
  const reopens = (form.watch('lockDate') ?? '') < (current ?? '');
  return (
    <FormSheet
      form={form}
      title={ledgerWords.lock}
      action={reopens ? m.reopen : m.close}
      kind={reopens ? 'danger' : 'main'}
      onClose={onClose}
    >
      <DateField form={form} name="lockDate" label={m.through} hint={current ? m.hint : undefined} />
      {reopens && <TextField form={form} name="reason" label={ledgerWords.reason} />}
    </FormSheet>
  );
}

export default function LockScreen() {
  const format = useFormat();
  const { company, mayCall } = useMember();
  const [isChanging, setChanging] = useState(false);
  return (
    <>
      <ListScreen
        name="lockDates/list"
        title={ledgerWords.lock}
        hasSearch={false}
        action={
          mayCall('lockDates/set') && {
            label: company.lockDate ? m.change : m.close,
            icon: Lock,
            onPress: () => setChanging(true),
          }
        }
        header={
          company.lockDate !== null && (
            <Banner tone="accent" icon={Lock} label={m.current({ date: dateText(company.lockDate) })} />
          )
        }
        empty={{ icon: LockOpen, title: m.empty, detail: m.emptyDetail }}
        columns={[
          {
            as: 'title',
            label: m.through,
            value: ({ lockDate }) => (lockDate ? m.closedTo({ date: dateText(lockDate) }) : m.allOpen),
          },
          { as: 'detail', label: ledgerWords.enteredBy, value: (change) => change.userName },
          { as: 'detail', label: words.date, value: (change) => format.instant(change.at) },
          { as: 'detail', label: ledgerWords.reason, width: 2, value: (change) => change.reason },
          {
            as: 'status',
            label: words.status,
            value: ({ reopens }) => reopens && { tone: 'warning', label: m.reopened },
          },
        ]}
      />
      {isChanging && <LockSheet onClose={() => setChanging(false)} />}
    </>
  );
}
