import { unique } from '@erp/domain/core/collections';
import { msg } from '@erp/domain/core/text';
import {
  lineDraft,
  lineLabel,
  lineStatusLabels,
  type LineStatus,
  type ProductionLine,
} from '@erp/domain/production/lines';
import { usualReasons } from '@erp/domain/production/reasons';
import { useList } from '../../../data/use-read';
import { TextField, TickField } from '../../../kit/fields';
import { FormSheet } from '../../../kit/form-screen';
import { useCommandForm } from '../../../kit/use-command-form';
import { joined } from '../../../ui/language';
import { stockWords } from '../../inventory/labels';
import { productionWords } from '../labels';
import { SuggestingField } from '../suggesting-field';

const m = {
  save: msg('Lưu dây chuyền', 'Save line'),
  set: msg('Chuyển sang {status}', 'Set to {status}'),
};

export function LineSheet({ line, onClose }: { line?: ProductionLine; onClose: () => void }) {
  const form = useCommandForm('productionLines/save', { schema: lineDraft, initial: line, onDone: onClose });
  const others = useList('productionLines/list', { limit: 200 }).data ?? [];
  return (
    <FormSheet form={form} title={lineLabel} action={m.save} onClose={onClose}>
      <TextField form={form} name="name" autoFocus />
      <SuggestingField form={form} name="workshop" usual={unique(others.map((other) => other.workshop))} />
      {line && <TickField form={form} name="archived" label={stockWords.archived} />}
    </FormSheet>
  );
}

export function StatusSheet({
  line,
  status: wanted,
  onClose,
}: {
  line: ProductionLine;
  status: LineStatus;
  onClose: () => void;
}) {
  const form = useCommandForm('productionLines/setStatus', {
    initial: { id: line.id, status: wanted },
    summary: ({ status }) => joined(line.name, lineStatusLabels[status]),
    onDone: onClose,
  });
  const status = form.watch('status');
  return (
    <FormSheet form={form} title={line.name} action={m.set({ status: lineStatusLabels[status] })} onClose={onClose}>
      <SuggestingField form={form} name="reason" label={productionWords.reason} usual={usualReasons[status]} />
    </FormSheet>
  );
}
