import { msg } from '@erp/domain/core/text';
import Factory from 'lucide-react-native/icons/factory';
import { useRead } from '../../../data/use-read';
import { ListScreen } from '../../../kit/list-screen';
import { titleOf } from '../title-of';
import { useSpellColumns } from './spell-columns';

const empty = msg('Dây chuyền này chưa đổi trạng thái lần nào', 'This line’s status has never changed');

export default function HistoryScreen({ id }: { id: string }) {
  return (
    <ListScreen
      name="productionLines/history"
      input={{ lineId: id }}
      title={titleOf('productionLines/history')}
      subtitle={useRead('productionLines/get', { id }).data?.name}
      hasSearch={false}
      empty={{ icon: Factory, title: empty }}
      columns={useSpellColumns()}
    />
  );
}
