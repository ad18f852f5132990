import { contract } from '@erp/domain/contract';
import { keysOf } from '@erp/domain/core/collections';
import { msg } from '@erp/domain/core/text';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import { useRead } from '../../data/use-read';
import { useGo } from '../../kit/use-go';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';
import { inventoryRoutes } from '../inventory/routes';
import { partyRoutes } from '../parties/routes';
import { adminRoutes } from './routes';

const steps = {
  details: {
    title: msg('Điền mã số thuế và địa chỉ', 'Fill in your tax code and address'),
    link: adminRoutes.company(),
  },
  people: { title: msg('Mời đồng nghiệp', 'Invite your colleagues'), link: adminRoutes.users() },
  items: { title: msg('Thêm hàng hóa', 'Add your items'), link: inventoryRoutes.items() },
  stock: { title: msg('Nhập số hàng đang có', 'Enter the stock you hold'), link: inventoryRoutes.scan() },
  customers: { title: msg('Thêm khách hàng', 'Add your customers'), link: partyRoutes.customer.list() },
};

const doneLabel = msg('Đã xong', 'Done');

export default function FirstSteps() {
  const go = useGo();
  const done = useRead('company/firstSteps', {}).data;
  if (!done || Object.values(done).every(Boolean)) return null;
  return (
    <Group title={contract['company/firstSteps'].title}>
      {keysOf(steps).map((step) => (
        <Row
          key={step}
          title={steps[step].title}
          icon={Circle}
          {...(done[step] && { icon: Check, iconTone: 'good', detail: doneLabel })}
          {...go.to(steps[step].link)}
        />
      ))}
    </Group>
  );
}
