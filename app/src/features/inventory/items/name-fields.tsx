import type { Input } from '@erp/domain/contract';
import { msg } from '@erp/domain/core/text';
import { TextField } from '../../../kit/fields';
import type { Form } from '../../../kit/use-command-form';
import { Columns } from '../../../ui/layout';

const unitExample = msg('hộp, kg, cái', 'box, kg, piece');

/** What every item must have. */
export function NameFields({ form, autoFocus }: { form: Form<Input<'items/save'>>; autoFocus: boolean }) {
  return (
    <>
      <TextField form={form} name="name" autoFocus={autoFocus} />
      <Columns>
        <TextField form={form} name="sku" autoCapitalize="characters" />
        <TextField form={form} name="unit" placeholder={unitExample} autoCapitalize="none" />
      </Columns>
    </>
  );
}
