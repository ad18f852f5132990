import { dateText } from '@erp/domain/core/format';
import { readDate } from '@erp/domain/core/parse-date';
import { msg } from '@erp/domain/core/text';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useDevice } from '../../device';
import { IconButton } from '../button';
import { TextBox, useTypedText, type InputProps, type TypingProps } from './field';

function readTime(text: string): string | undefined {
  const [, hour, minute = '00'] = /^([01]?\d|2[0-3])[:h.]?([0-5]\d)?$/.exec(text.trim()) ?? [];
  return hour && `${hour.padStart(2, '0')}:${minute}`;
}

const modes = {
  date: {
    icon: Calendar,
    read: readDate,
    spell: (date: string) => dateText(date).vi,
    placeholder: msg('ngày/tháng/năm', 'dd/mm/yyyy'),
    pick: msg('Mở lịch', 'Open the calendar'),
  },
  time: {
    icon: Clock,
    read: readTime,
    spell: (time: string) => time,
    placeholder: msg('giờ:phút', 'hh:mm'),
    pick: msg('Mở đồng hồ', 'Open the clock'),
  },
};

/** A date (`YYYY-MM-DD`) or a time (`HH:mm`), typed day first or chosen in the system's picker. */
export function DateBox({
  mode = 'date',
  value,
  onChange,
  ...props
}: InputProps<string> & TypingProps & { mode?: keyof typeof modes }) {
  const { DatePicker } = useDevice();
  const { icon, read, spell, placeholder, pick } = modes[mode];
  const [text, setTyped] = useTypedText(value, spell);
  // A count, since a browser does not say when its picker was dismissed.
  const [opened, setOpened] = useState(0);

  function type(typed: string | null) {
    const written = typed && (read(typed) ?? typed);
    setTyped({ text: typed ?? '', value: written });
    onChange(written);
  }

  const picker = !props.isDisabled && (
    <>
      <IconButton label={pick} icon={icon} onPress={() => setOpened(opened + 1)} />
      {opened > 0 && (
        <DatePicker key={opened} mode={mode} value={read(text)} onPick={onChange} onClose={() => setOpened(0)} />
      )}
    </>
  );
  return (
    <TextBox
      inputMode="numeric"
      placeholder={placeholder}
      {...props}
      value={text}
      onChange={type}
      onBlur={() => read(text) && setTyped(undefined)}
      end={picker}
    />
  );
}
