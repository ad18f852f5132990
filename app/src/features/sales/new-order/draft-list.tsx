import { msg } from '@erp/domain/core/text';
import { orderStatusLabels } from '@erp/domain/sales/orders';
import { useRead } from '../../../data/use-read';
import type { Link } from '../../../kit/routes';
import { useFormat } from '../../../kit/use-format';
import { Group } from '../../../ui/group';
import { joined } from '../../../ui/language';
import { Row } from '../../../ui/row';
import { itemCount } from '../../inventory/labels';
import { salesRoutes } from '../routes';
import type { OrderDraft } from './drafts';

const m = {
  title: msg('Đơn nháp trên máy này', 'Drafts on this device'),
  nobody: msg('Chưa chọn khách hàng', 'No customer yet'),
};

function DraftRow({ draft: { savedAt, order }, onPress }: { draft: OrderDraft; onPress(): void }) {
  const format = useFormat();
  const customer = useRead('customers/get', order.customerId ? { id: order.customerId } : undefined).data;
  return (
    <Row
      title={order.customerId ? (customer?.name ?? '…') : m.nobody}
      detail={joined(itemCount({ count: order.lines?.length ?? 0 }), format.instant(savedAt))}
      status={{ tone: 'quiet', label: orderStatusLabels.draft }}
      onPress={onPress}
    />
  );
}

export const DraftList = ({ drafts, onOpen }: { drafts: OrderDraft[]; onOpen(link: Link): void }) => (
  <Group title={m.title}>
    {drafts.map((draft) => (
      <DraftRow key={draft.id} draft={draft} onPress={() => onOpen(salesRoutes.newOrder({ draft: draft.id }))} />
    ))}
  </Group>
);
