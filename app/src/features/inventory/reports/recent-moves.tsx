import { msg } from '@erp/domain/core/text';
import type { Item } from '@erp/domain/inventory/items';
import { useRead } from '../../../data/use-read';
import { Table } from '../../../kit/table';
import { useGo } from '../../../kit/use-go';
import { stockWords } from '../labels';
import { inventoryRoutes } from '../routes';
import { useCardColumns } from './card-columns';

const title = msg('Nhập xuất gần đây', 'Latest moves');

export function RecentMoves({ item: { id, unit }, search }: { item: Item; search?: string }) {
  const go = useGo();
  const columns = useCardColumns(unit, { showsValues: false });
  const lines = useRead('stock/card', { itemId: id, search, limit: 5 }).data?.rows ?? [];
  if (!lines.length) return null;
  return (
    <Table
      title={title}
      action={{ label: stockWords.seeAll, ...go.to(inventoryRoutes.stockCard({ id })) }}
      items={lines}
      columns={columns}
      pressOf={(line) => go.toRecord('voucher', line.voucherId)}
    />
  );
}
