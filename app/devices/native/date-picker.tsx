import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useState } from 'react';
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

const momentOf = ({ mode, value }: DatePickerProps) =>
  value ? new Date(mode === 'date' ? `${value}T12:00:00` : `2000-01-01T${value}:00`) : new Date();

/** Opened once, by call. As a component, the dialog would go back to its first date whenever the form rendered. */
function AndroidDialog(props: DatePickerProps) {
  const [opened] = useState(props);
  useEffect(() => {
    const { mode, onPick, onClose } = opened;
    DateTimePickerAndroid.open({
      mode,
      value: momentOf(opened),
      is24Hour: true,
      onDismiss: onClose,
      onValueChange(_, picked) {
        onClose();
        onPick(textOf(picked, mode));
      },
    });
  }, [opened]);
  return null;
}

function IosWheels(props: DatePickerProps) {
  const { mode, onPick, onClose } = props;
  const [moment, setMoment] = useState(() => momentOf(props));

  function pick() {
    onClose();
    onPick(textOf(moment, mode));
  }

  return (
    <Sheet title={words.choose} onClose={onClose}>
      <DateTimePicker
        mode={mode}
        value={moment}
        display="spinner"
        locale={useLanguage()}
        onValueChange={(_, picked) => setMoment(picked)}
      />
      <Button kind="main" label={words.choose} onPress={pick} />
    </Sheet>
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDialog : IosWheels;
