import { daysText, hoursText } from '@erp/domain/calendar/work-calendar';
import { msg } from '@erp/domain/core/text';
import { approvalTypeLabels } from '@erp/domain/identity/roles';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import { ListScreen } from '../../kit/list-screen';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { words } from '../../ui/language';
import { Tile, Tiles } from '../../ui/tile';
import { statusOf } from '../approvals/labels';
import { myRequests, newRequest, requestRoutes as routes } from './routes';
import { leftOf, takenOf, useBalance } from './use-balance';

const m = {
  leaveLeft: msg('Phép năm còn', 'Annual leave left'),
  overtime: msg('Tăng ca tháng này', 'Month’s overtime'),
  empty: msg('Chưa có yêu cầu nào', 'No requests yet'),
  emptyDetail: msg(
    'Xin nghỉ phép, đăng ký tăng ca hay đề nghị thanh toán ngay tại đây.',
    'Ask here for leave, overtime or money.',
  ),
  type: msg('Loại', 'Type'),
  about: msg('Nội dung', 'For'),
  number: msg('Số', 'Number'),
  sent: msg('Gửi lúc', 'Sent'),
};

export default function RequestsScreen() {
  const go = useGo();
  const format = useFormat();
  const balance = useBalance();
  return (
    <ListScreen
      name="requests/list"
      title={myRequests}
      hasSearch={false}
      action={{ label: newRequest, icon: Plus, ...go.to(routes.choose()) }}
      empty={{ icon: Send, title: m.empty, detail: m.emptyDetail }}
      pending={['requests/submit']}
      open={({ id }) => routes.detail({ id })}
      header={
        <Tiles>
          <Tile label={m.leaveLeft} figure={balance && daysText(leftOf(balance.annualLeave).toFixed())} />
          <Tile label={m.overtime} figure={balance && hoursText(takenOf(balance.monthOvertime).toFixed())} />
        </Tiles>
      }
      columns={[
        { as: 'title', label: m.type, width: 1, value: (row) => approvalTypeLabels[row.type] },
        { as: 'detail', label: m.about, width: 2, value: (row) => row.title },
        { as: 'text', label: m.number, value: (row) => row.number },
        { as: 'text', label: m.sent, width: 1.3, value: (row) => format.instant(row.createdAt) },
        {
          as: 'figure',
          label: words.amount,
          value: (row) => ('amount' in row ? format.money(row.amount) : undefined),
        },
        { as: 'status', label: words.status, value: (row) => statusOf(row.status) },
      ]}
    />
  );
}
