import type { FieldValues } from 'react-hook-form';
import { useField, type Binding } from '../../kit/fields';
import { Chips } from '../../ui/inputs/choices';
import { TextBox } from '../../ui/inputs/field';
import { useT, type Label } from '../../ui/language';
import { Stack } from '../../ui/layout';

/** Text that is typed, or is one of the usual answers in a tap. */
export function SuggestingField<Values extends FieldValues>({
  usual,
  ...binding
}: Binding<Values> & { usual: readonly Label[] }) {
  const t = useT();
  const field = useField(binding);
  if (!field) return null;
  const value = field.value as string | null;
  return (
    <Stack gap={2}>
      <TextBox {...field} value={value} />
      {usual.length > 0 && (
        <Chips
          label={field.label}
          options={Object.fromEntries(usual.map((each) => [t(each), each]))}
          value={value}
          onChange={field.onChange}
        />
      )}
    </Stack>
  );
}
