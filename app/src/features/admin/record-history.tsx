import { msg } from '@erp/domain/core/text';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useGo } from '../../kit/use-go';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';
import { adminRoutes } from './routes';

export default function RecordHistory({ id }: { id: string }) {
  return (
    <Group>
      <Row
        icon={ScrollText}
        title={msg('Ai đã sửa bản ghi này', 'Who changed this record')}
        {...useGo().to(adminRoutes.audit({ recordId: id }))}
      />
    </Group>
  );
}
