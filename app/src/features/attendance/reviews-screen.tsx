import { punchFields, punchKindLabels } from '@erp/domain/attendance/punches';
import { msg } from '@erp/domain/core/text';
import { userLabel } from '@erp/domain/identity/entities';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { ListScreen } from '../../kit/list-screen';
import { useFormat } from '../../kit/use-format';
import { joined } from '../../ui/language';
import { reasonLabel } from './labels';
import { attendanceRoutes as routes, attendanceWords } from './routes';

const nothingToReview = msg('Không có lượt nào cần xem xét', 'No punches need review');

export default function ReviewsScreen() {
  const format = useFormat();
  return (
    <ListScreen
      name="attendance/listReviews"
      title={attendanceWords.reviews}
      empty={{ icon: CircleCheck, tone: 'good', title: nothingToReview }}
      open={({ id }) => routes.punch({ id })}
      columns={[
        { as: 'title', label: userLabel, width: 1, value: (row) => row.userName },
        {
          as: 'detail',
          label: punchFields.at.label,
          value: (row) => joined(punchKindLabels[row.kind], format.instant(row.at)),
        },
        { as: 'detail', label: reasonLabel, width: 2, value: (row) => row.message },
      ]}
    />
  );
}
