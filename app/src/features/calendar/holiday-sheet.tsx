import { holiday, type Holiday } from '@erp/domain/calendar/work-calendar';
import { msg } from '@erp/domain/core/text';
import { wordedIn } from '@erp/domain/core/validation';
import { useState } from 'react';
import { Button } from '../../ui/button';
import { Group } from '../../ui/group';
import { TickBox } from '../../ui/inputs/choices';
import { DateBox } from '../../ui/inputs/date-box';
import { TextBox } from '../../ui/inputs/field';
import { useLanguage, words } from '../../ui/language';
import { Columns } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';

export const everyYear = msg('Hằng năm', 'Every year');

const m = {
  title: msg('Ngày lễ', 'Holiday'),
  name: msg('Tên ngày lễ', 'Holiday name'),
  from: msg('Từ ngày', 'First day'),
  to: msg('Đến ngày', 'Last day'),
  sameDay: msg('Cùng ngày', 'The same day'),
  done: msg('Xong', 'Done'),
};

interface Props {
  initial?: Holiday;
  /** With the holiday as it now stands, or with none if it was removed. */
  onDone: (...holiday: Holiday[]) => void;
  onClose: () => void;
}

export function HolidaySheet({ initial, onDone, onClose }: Props) {
  const [typed, setTyped] = useState<{ [Key in keyof Holiday]?: Holiday[Key] | null }>(initial ?? {});
  const [hasTried, setTried] = useState(false);
  const { data, error } = holiday.safeParse({ ...typed, to: typed.to ?? typed.from }, wordedIn(useLanguage()));
  const box = (key: 'name' | 'from' | 'to') => ({
    label: m[key],
    value: typed[key],
    onChange: (value: string | null) => setTyped({ ...typed, [key]: value }),
    error: hasTried ? error?.issues.find(({ path }) => path[0] === key)?.message : undefined,
  });
  return (
    <Sheet title={m.title} onClose={onClose}>
      <Group padded>
        <TextBox {...box('name')} autoFocus={!initial} />
        <Columns least={190}>
          <DateBox {...box('from')} />
          <DateBox {...box('to')} placeholder={m.sameDay} />
        </Columns>
        <TickBox
          label={everyYear}
          value={typed.everyYear}
          onChange={(value) => setTyped({ ...typed, everyYear: value })}
        />
      </Group>
      <Button kind="main" label={m.done} onPress={() => (data ? onDone(data) : setTried(true))} />
      {initial && <Button kind="danger" label={words.remove} onPress={() => onDone()} />}
    </Sheet>
  );
}
