import type { Output } from '@erp/domain/contract';
import { msg } from '@erp/domain/core/text';
import Clock from 'lucide-react-native/icons/clock';
import { useMember } from '../../data/use-client';
import { useRead } from '../../data/use-read';
import { Loaded } from '../../kit/loaded';
import type { PropsOf } from '../../kit/routes';
import { Screen } from '../../kit/screen';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Group } from '../../ui/group';
import { IconTile } from '../../ui/icon';
import { Inline, Stack } from '../../ui/layout';
import { Txt } from '../../ui/txt';
import { adminRoutes } from '../admin/routes';
import { dayText } from './labels';
import { MonthHistory } from './month-history';
import { useMonth } from './month-stepper';
import { attendanceRoutes as routes, attendanceWords } from './routes';
import { TeamLinks } from './team-links';
import { useClock } from './use-clock';
import { useStanding } from './use-standing';

const m = {
  noSite: msg('Bạn chưa có nơi làm việc', 'You have no work site yet'),
  ask: msg(
    'Hãy đề nghị quản trị viên gán nơi làm việc cho bạn để chấm công.',
    'To clock in, ask your administrator to assign you one.',
  ),
  chooseMine: msg('Chọn nơi làm việc của tôi', 'Choose my work site'),
  assign: msg(
    'Hãy thêm nơi làm việc, rồi chọn nó trong hồ sơ của từng người dùng.',
    'Add a work site, then choose it on each user’s page.',
  ),
};

function NoSite() {
  const go = useGo();
  const toSites = go.to(routes.sites());
  const toMyPage = go.to(adminRoutes.editUser({ id: useMember().user.id }));
  return (
    <Banner tone="warning" label={m.noSite}>
      <Txt>{toSites.onPress ? m.assign : m.ask}</Txt>
      {toSites.onPress && <Button kind="plain" label={attendanceWords.sites} {...toSites} />}
      {toMyPage.onPress && <Button kind="plain" label={m.chooseMine} {...toMyPage} />}
    </Banner>
  );
}

function Today({ today, month }: { today: Output<'attendance/today'>; month: string }) {
  const format = useFormat();
  const { action, controls, outcome } = useClock(today);
  const { headline, worked, isIn } = useStanding(today.shifts);
  const { site } = today;
  return (
    <Screen
      title={attendanceWords.attendance}
      subtitle={dayText(format.today)}
      width="form"
      action={site !== null && action}
      footer={outcome}
    >
      <Group padded>
        <Inline gap={4}>
          <IconTile glyph={Clock} tone={isIn ? 'good' : 'quiet'} size={64} />
          <Stack grow>
            <Txt kind="title">{headline}</Txt>
            {worked && <Txt>{worked}</Txt>}
            {site && (
              <Txt kind="detail" color="quiet">
                {site.name}
              </Txt>
            )}
          </Stack>
        </Inline>
      </Group>
      {site ? controls : <NoSite />}
      {today.hasTeam && <TeamLinks />}
      <MonthHistory month={month} read={useRead('attendance/month', { month })} />
    </Screen>
  );
}

export default function AttendanceScreen(props: PropsOf<typeof routes.tab>) {
  const month = useMonth(props.month);
  return (
    <Loaded read={useRead('attendance/today', {})} title={attendanceWords.attendance} width="form">
      {(today) => <Today today={today} month={month} />}
    </Loaded>
  );
}
