import { msg } from '@erp/domain/core/text';
import type { ProductionOrder } from '@erp/domain/production/orders';
import { useMember } from '../../../data/use-client';
import { useCommand } from '../../../kit/use-command';
import { Button } from '../../../ui/button';
import { Columns } from '../../../ui/layout';
import { usePrompts } from '../../../ui/prompts';
import { outOf } from '../labels';

const m = {
  start: msg('Bắt đầu', 'Start'),
  finish: msg('Hoàn thành lệnh', 'Finish order'),
  cancel: msg('Hủy lệnh', 'Cancel order'),
  finishing: msg(
    'Đã làm {progress}. Giá thành sẽ được chốt theo vật tư đã xuất, nên hãy trả vật tư thừa trước.',
    'You have made {progress}. The cost will be settled from the materials issued, so return any leftovers first.',
  ),
  cancelling: msg('Lệnh đã hủy không mở lại được.', 'A cancelled order cannot be reopened.'),
};

/** The changes of status that an open order can take. None can while work on it waits to be sent. */
export function OrderSteps({ order, hasUnsent }: { order: ProductionOrder; hasUnsent: boolean }) {
  const { id, number: title, status, goodQty } = order;
  const { confirm } = usePrompts();
  const mayClose = useMember().mayCall('productionOrders/finish');
  const start = useCommand('productionOrders/start');
  const finish = useCommand('productionOrders/finish');
  const cancel = useCommand('productionOrders/cancel');
  if (hasUnsent) return null;

  const askToFinish = async () =>
    (await confirm({
      title,
      detail: m.finishing({ progress: outOf(goodQty, order.plannedQty, order.unit) }),
      yes: m.finish,
    })) && finish.run({ id });
  const askToCancel = async () =>
    (await confirm({ title, detail: m.cancelling, yes: m.cancel, isDangerous: true })) && cancel.run({ id });

  return (
    <Columns>
      {status === 'planned' && <Button label={m.start} isBusy={start.isBusy} onPress={() => void start.run({ id })} />}
      {mayClose && status === 'in_progress' && (
        <Button label={m.finish} isBusy={finish.isBusy} onPress={() => void askToFinish()} />
      )}
      {mayClose && goodQty === '0' && (
        <Button kind="danger" label={m.cancel} isBusy={cancel.isBusy} onPress={() => void askToCancel()} />
      )}
    </Columns>
  );
}
