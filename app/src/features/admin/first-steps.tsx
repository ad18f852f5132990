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
  stock: {
    title: msg('Nhập số hàng đang có', 'Enter the stock you hold'),
    link: inventoryRoutes.newVoucher({ type: 'receipt', purpose: 'opening' }),
  },
  customers: { title: msg('Thêm khách hàng', 'Add your customers'), link: partyRoutes.customer.list() },
};

const doneLabel = msg('Đã xong', 'Done');

/** The list leads Home until one step is left, which a company may never need. It then moves under the figures. */
export function StepList({ isOnTop }: { isOnTop: boolean }) {
  const go = useGo();
  const done = useRead('company/firstSteps', {}).data;
  const left = keysOf(steps).filter((step) => !done?.[step]).length;
  const belongsOnTop = left > 1;
  if (!done || !left || isOnTop !== belongsOnTop) return null;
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

export default function FirstSteps() {
  return <StepList isOnTop={false} />;
}
