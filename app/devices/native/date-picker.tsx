import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '../../src/device';
import { Button } from '../../src/ui/button';
import { useLanguage, words } from '../../src/ui/language';
import { Sheet } from '../../src/ui/sheet';

/** The picker works in the phone's own zone, so its date is read back in that zone too. */
function textOf(moment: Date, mode: DatePickerProps['mode']): string {
  const local = new Date(moment.getTime() - moment.getTimezoneOffset() * 60_000).toISOString();
  return mode === 'date' ? local.slice(0, 10) : local.slice(11, 16);
}

export function DatePicker({ mode, value, onPick, onClose }: DatePickerProps) {
  const language = useLanguage();
  const [moment, setMoment] = useState(() =>
    value ? new Date(mode === 'date' ? `${value}T12:00:00` : `2000-01-01T${value}:00`) : new Date(),
  );

  function pick(picked: Date) {
    onClose();
    onPick(textOf(picked, mode));
  }

  // Android's picker is a dialog with its own buttons. iOS's is only the wheels.
  if (Platform.OS === 'android')
    return (
      <DateTimePicker
        mode={mode}
        value={moment}
        is24Hour
        onValueChange={(_, picked) => pick(picked)}
        onDismiss={onClose}
      />
    );
  return (
    <Sheet title={words.choose} onClose={onClose}>
      <DateTimePicker
        mode={mode}
        value={moment}
        display="spinner"
        locale={language}
        onValueChange={(_, picked) => setMoment(picked)}
      />
      <Button kind="main" label={words.choose} onPress={() => pick(moment)} />
    </Sheet>
  );
}
