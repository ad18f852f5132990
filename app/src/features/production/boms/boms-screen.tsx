import { msg } from '@erp/domain/core/text';
import ListTree from 'lucide-react-native/icons/list-tree';
import Plus from 'lucide-react-native/icons/plus';
import { useMember } from '../../../data/use-client';
import { ListScreen } from '../../../kit/list-screen';
import type { PropsOf } from '../../../kit/routes';
import { useGo } from '../../../kit/use-go';
import { Chips } from '../../../ui/inputs/choices';
import { words } from '../../../ui/language';
import { stockWords } from '../../inventory/labels';
import { productionWords } from '../labels';
import { productionRoutes as routes } from '../routes';
import { bomSource } from '../sources';
import { titleOf } from '../title-of';

const empty = {
  icon: ListTree,
  title: msg('Chưa có định mức — hãy thêm định mức đầu tiên', 'No BOMs yet — add your first BOM'),
  detail: msg(
    'Định mức cho biết một sản phẩm cần những vật tư nào, và bao nhiêu.',
    'A bill of materials says what goes into one unit of a product.',
  ),
};
const views = { all: words.all, archived: stockWords.archived };

export default function BomsScreen({ view = 'all' }: PropsOf<typeof routes.boms>) {
  const go = useGo();
  return (
    <ListScreen
      name="boms/list"
      input={{ archived: view === 'archived' }}
      title={titleOf('boms/list')}
      action={
        useMember().mayCall('boms/save') && { label: productionWords.addBom, icon: Plus, ...go.to(routes.newBom()) }
      }
      empty={empty}
      filters={
        <Chips label={words.status} options={views} value={view} onChange={(next) => go.setParams({ view: next })} />
      }
      isFiltered={view !== 'all'}
      open={({ id }) => routes.bom({ id })}
      columns={bomSource.columns}
    />
  );
}
