import { msg } from '@erp/domain/core/text';
import { approvalTypeLabels } from '@erp/domain/identity/roles';
import { requestFields, requestTypes } from '@erp/domain/requests/fields';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Wallet from 'lucide-react-native/icons/wallet';
import { useMember } from '../../data/use-client';
import { Screen } from '../../kit/screen';
import { useGo } from '../../kit/use-go';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';
import { newRequest, requestRoutes } from './routes';

const choices = {
  leave: { icon: CalendarOff, detail: msg('Phép năm, nghỉ ốm, nghỉ không lương', 'Annual, sick or unpaid time off') },
  overtime: { icon: ClockPlus, detail: msg('Giờ làm thêm ngoài ca', 'Hours beyond your shift') },
  expense: {
    icon: ReceiptText,
    detail: msg('Nhận lại tiền đã chi khi đi công tác', 'Get back what you paid on a trip'),
  },
  spend: {
    icon: Wallet,
    detail: msg('Xin duyệt một khoản mua sắm, chi tiêu', 'Ask for money to buy or pay for something'),
  },
};

export default function ChooseRequestScreen() {
  const go = useGo();
  const { mayWrite } = useMember();
  const allowed = requestTypes.filter((type) => {
    const { note, photoIds, ...required } = requestFields[type];
    return Object.values(required).every(mayWrite);
  });
  return (
    <Screen title={newRequest} width="form">
      <Group>
        {allowed.map((type) => (
          <Row
            key={type}
            title={approvalTypeLabels[type]}
            {...choices[type]}
            onPress={() => go.replace(requestRoutes.create({ type }))}
          />
        ))}
      </Group>
    </Screen>
  );
}
