import { currencyDigits, currencySign } from '@erp/domain/core/format';
import { ownTag, schemaAt } from '@erp/domain/core/schema-walk';
import { useEffect, type ComponentProps, type ComponentType } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { useMember } from '../data/use-client';
import { Chips, TickBox } from '../ui/inputs/choices';
import { DateBox } from '../ui/inputs/date-box';
import { Field, TextBox, type InputProps } from '../ui/inputs/field';
import { DecimalBox, MoneyBox, NumberBox } from '../ui/inputs/number-box';
import type { Label } from '../ui/language';
import { inputAccess, type Form } from './use-command-form';

export interface Binding<Values extends FieldValues> {
  form: Form<Values>;
  name: FieldPath<Values>;
  /** The label of the entity's field that it writes, unless given. */
  label?: Label;
}

/** An input's props for a field of a form, or undefined when a field rule hides it. */
export function useField<Values extends FieldValues>({ form, name, label }: Binding<Values>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const schema = schemaAt(form.schema, name.split('.'));
  const tag = schema && ownTag(schema);
  const access = inputAccess(useMember().role.fieldRules, tag);

  const { shown } = form;
  useEffect(() => {
    if (access !== 'hidden') shown.add(name);
    return () => void shown.delete(name);
  }, [shown, name, access]);

  if (access === 'hidden') return undefined;
  return {
    label: label ?? tag?.fields[0]?.label ?? name,
    value: field.value as unknown,
    onChange: field.onChange as (value: unknown) => void,
    error: fieldState.error?.message,
    ref: field.ref,
    onSubmit: form.submit,
    ...(access === 'read' && { isDisabled: true }),
  };
}

function bound<Props extends object>(Input: ComponentType<Props>) {
  return function BoundField<Values extends FieldValues>({
    form,
    name,
    label,
    ...props
  }: Binding<Values> & Omit<Props, 'value' | 'onChange' | 'label'>) {
    const field = useField({ form, name, label });
    return field && <Input {...({ ...field, ...props } as Props)} />;
  };
}

type Options = { options: Partial<Record<string, Label>> };

export const TextField = bound(TextBox);
/** A quantity or a percentage. */
export const DecimalField = bound(DecimalBox);
export const NumberField = bound(NumberBox);
export const DateField = bound(DateBox);
export const TickField = bound(TickBox);

export const MoneyField = bound(function CompanyMoney(props: Omit<ComponentProps<typeof MoneyBox>, 'currency'>) {
  return <MoneyBox {...props} currency={useMember().company.currency} />;
});

/** Money that may have a fraction. It is typed in the currency's main unit, and sent in its smallest. */
export const UnitCostField = bound(function UnitCost(props: ComponentProps<typeof DecimalBox>) {
  const { currency } = useMember().company;
  return <DecimalBox {...props} unit={currencySign(currency)} scale={10 ** currencyDigits[currency]} />;
});

/** One of a few options. */
export const ChoiceField = bound((props: InputProps<string> & Options) => (
  <Field label={props.label} hint={props.hint} error={props.error}>
    <Chips {...props} />
  </Field>
));

/** Any of a few options. */
export const ChoicesField = bound(({ value, onChange, ...props }: InputProps<string[]> & Options) => {
  const chosen = value ?? [];
  return (
    <Field label={props.label} hint={props.hint} error={props.error}>
      <Chips
        {...props}
        value={chosen}
        onChange={(pressed) =>
          onChange(chosen.includes(pressed) ? chosen.filter((each) => each !== pressed) : [...chosen, pressed])
        }
      />
    </Field>
  );
});
