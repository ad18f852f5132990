import { contract } from '@erp/domain/contract';
import { msg } from '@erp/domain/core/text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { TextField } from '../../kit/fields';
import { FormSheet } from '../../kit/form-screen';
import { useCommandForm } from '../../kit/use-command-form';
import { Button } from '../../ui/button';
import { ledgerWords } from './routes';

const hint = msg(
  'Chứng từ gốc vẫn được giữ, kèm một bút toán đảo.',
  'The original stays in the books, beside an entry that undoes it.',
);

interface Props {
  name: 'journal/reverse' | 'payments/reverse' | 'invoices/reverse';
  id: string;
}

function ReasonSheet({ name, id, onClose }: Props & { onClose(): void }) {
  const form = useCommandForm(name, { initial: { id }, done: ledgerWords.reversed, onDone: onClose });
  const { title } = contract[name];
  return (
    <FormSheet form={form} title={title} action={title} kind="danger" onClose={onClose}>
      <TextField form={form} name="reason" label={ledgerWords.reason} hint={hint} autoFocus />
    </FormSheet>
  );
}

export function ReverseButton(props: Props) {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button kind="danger" icon={Undo2} label={contract[props.name].title} onPress={() => setAsking(true)} />
      {isAsking && <ReasonSheet {...props} onClose={() => setAsking(false)} />}
    </>
  );
}
