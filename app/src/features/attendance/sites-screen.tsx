import { siteFields } from '@erp/domain/attendance/sites';
import { numberText } from '@erp/domain/core/format';
import { msg } from '@erp/domain/core/text';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { ListScreen } from '../../kit/list-screen';
import { useGo } from '../../kit/use-go';
import { Chips } from '../../ui/inputs/choices';
import { words } from '../../ui/language';
import { metres } from './labels';
import { attendanceRoutes as routes, attendanceWords } from './routes';
import { siteSource } from './site-source';

const m = {
  empty: msg('Chưa có nơi làm việc — hãy thêm nơi đầu tiên', 'No work sites yet — add your first site'),
  emptyDetail: msg(
    'Mỗi người chấm công theo nơi làm việc được gán cho họ.',
    'Each person clocks in at the site assigned to them.',
  ),
  staff: msg('Nhân viên', 'Staff'),
  people: msg('{count} người', '{count} people', '1 person'),
};

const views = { active: msg('Đang dùng', 'In use'), archived: msg('Ngừng dùng', 'Archived') };

export default function SitesScreen() {
  const go = useGo();
  const [view, setView] = useState<keyof typeof views>('active');
  return (
    <ListScreen
      name="sites/list"
      input={{ archived: view === 'archived' }}
      title={attendanceWords.sites}
      action={{ label: attendanceWords.addSite, icon: Plus, ...go.to(routes.newSite()) }}
      empty={{ icon: MapPin, title: m.empty, detail: m.emptyDetail }}
      filters={<Chips label={words.status} options={views} value={view} onChange={setView} />}
      isFiltered={view !== 'active'}
      open={({ id }) => routes.site({ id })}
      columns={[
        ...siteSource.columns,
        {
          as: 'detail',
          label: siteFields.radiusM.label,
          value: (site) => (site.method === 'face' ? undefined : metres({ metres: numberText(site.radiusM) })),
        },
        { as: 'figure', label: m.staff, value: (site) => m.people({ count: site.staffCount }) },
      ]}
    />
  );
}
