import { msg } from '@erp/domain/core/text';
import { standardName } from '@erp/domain/setup/standard-names';
import UserRound from 'lucide-react-native/icons/user-round';
import { memo } from 'react';
import { useMember } from '../../data/use-client';
import type { MenuEntry } from '../../kit/routes';
import { Screen } from '../../kit/screen';
import { useGo } from '../../kit/use-go';
import { CountBadge } from '../../ui/badge';
import { Group } from '../../ui/group';
import { joined } from '../../ui/language';
import { Row } from '../../ui/row';
import { useTopFirst } from '../../ui/use-top-first';
import { identityRoutes, profileLabel } from '../identity/routes';
import { useMenu } from './use-menu';

const GROUPS_AT_FIRST = 3;

const MenuRow = memo(function MenuRow({ entry: { label, icon, to, useCount } }: { entry: MenuEntry }) {
  const count = useCount?.();
  return <Row title={label} icon={icon} end={count ? <CountBadge count={count} /> : undefined} {...useGo().to(to)} />;
});

export default function MoreScreen() {
  const go = useGo();
  const { user, role } = useMember();
  const groups = useTopFirst(useMenu(), GROUPS_AT_FIRST);
  return (
    <Screen title={msg('Thêm', 'More')}>
      <Group>
        <Row
          icon={UserRound}
          title={profileLabel}
          detail={joined(user.fullName, standardName(role.name))}
          {...go.to(identityRoutes.profile())}
        />
      </Group>
      {groups.map(({ group, label, entries }) => (
        <Group key={group} title={label}>
          {entries.map((entry) => (
            <MenuRow key={entry.label.en} entry={entry} />
          ))}
        </Group>
      ))}
    </Screen>
  );
}
