import { worksIn } from '@erp/domain/core/access';
import { msg } from '@erp/domain/core/text';
import Bell from 'lucide-react-native/icons/bell';
import { useMember } from '../../data/use-client';
import { useRead } from '../../data/use-read';
import { ReadContext, Screen } from '../../kit/screen';
import { Slot } from '../../kit/screen-at';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { joined } from '../../ui/language';
import { useLayout } from '../../ui/theme';
import { Tiles } from '../../ui/tile';
import { inboxLabel, notificationRoutes } from '../notifications/routes';

const hello = msg('Chào {name}', 'Hello, {name}');

export default function HomeScreen() {
  const go = useGo();
  const format = useFormat();
  const { hasSidebar } = useLayout();
  const { user, company, may } = useMember();
  const unread = useRead('notifications/unread', {});
  // Vietnamese people go by the last word of their name.
  const name = user.fullName.split(' ').at(-1) ?? '';
  const slots = may(worksIn('finance'))
    ? (['homeFigures', 'homeActions'] as const)
    : (['homeActions', 'homeFigures'] as const);

  return (
    <ReadContext value={unread}>
      <Screen
        width="dashboard"
        title={hello({ name })}
        subtitle={joined(!hasSidebar && company.name, format.date(format.today))}
        tools={[
          !hasSidebar && {
            label: inboxLabel,
            icon: Bell,
            count: unread.data?.count,
            ...go.to(notificationRoutes.inbox()),
          },
        ]}
      >
        <Slot name="homeTop" />
        {slots.map((slot) => (
          <Tiles key={slot}>
            <Slot name={slot} />
          </Tiles>
        ))}
        <Slot name="homeSections" />
      </Screen>
    </ReadContext>
  );
}
