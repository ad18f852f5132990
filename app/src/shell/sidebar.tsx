import { standardName } from '@erp/domain/setup/standard-names';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserRound from 'lucide-react-native/icons/user-round';
import { memo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMember } from '../data/use-client';
import { homeRoutes } from '../features/home/routes';
import { useMenu } from '../features/home/use-menu';
import { identityRoutes } from '../features/identity/routes';
import { useFeatures, type MenuEntry } from '../kit/routes';
import { useGo } from '../kit/use-go';
import { CountBadge } from '../ui/badge';
import { Icon } from '../ui/icon';
import { Inline, Stack } from '../ui/layout';
import { Logo } from '../ui/logo';
import { Row } from '../ui/row';
import { radius, size, space, themed } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { Txt } from '../ui/txt';

/** With more entries than fit a laptop's height, only the group in use starts open. */
const MOST_UNFOLDED = 13;

const useStyles = themed((colors) => ({
  sidebar: { width: size.sidebar, backgroundColor: colors.surface, borderRightWidth: 1, borderRightColor: colors.line },
  company: { padding: space(4), paddingTop: space(5) },
  entries: { paddingHorizontal: space(2), paddingBottom: space(4) },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(3),
    minHeight: space(11),
    paddingHorizontal: space(3),
    borderRadius: radius.small,
  },
  current: { backgroundColor: colors.accentSoft },
}));

const Entry = memo(function Entry({
  entry: { label, icon, to, useCount },
  isCurrent,
  isOnTop,
}: {
  entry: MenuEntry;
  isCurrent: boolean;
  isOnTop: boolean;
}) {
  const styles = useStyles();
  const press = useGo().to(to);
  return (
    <Touchable
      {...press}
      onPress={isOnTop ? undefined : press.onPress}
      style={[styles.entry, isCurrent && styles.current]}
      fades={isCurrent}
    >
      <Icon glyph={icon} color={isCurrent ? 'accent' : 'quiet'} />
      <Stack grow>
        <Txt kind="label" color={isCurrent ? 'accent' : 'text'}>
          {label}
        </Txt>
      </Stack>
      <CountBadge count={useCount?.()} />
    </Touchable>
  );
});

export function Sidebar({ trail }: { trail: string[] }) {
  const styles = useStyles();
  const go = useGo();
  const insets = useSafeAreaInsets();
  const { user, role, company } = useMember();
  const { menu, screens } = useFeatures();
  const groups = useMenu();
  const [toggled, setToggled] = useState<Record<string, boolean>>({});

  const tabs = menu.filter((entry) => entry.group === 'tabs' && entry.to.name !== homeRoutes.more.link.name);
  // A record belongs to the list whose address its own begins with.
  const entryFor = (name: string) => {
    const path = screens.find((entry) => entry.name === name)?.path;
    return menu.find(({ to }) => to.name === name) ?? menu.find(({ to }) => path?.startsWith(`${to.path}/`));
  };
  const current = trail.map(entryFor).find(Boolean)?.to.name;
  const fits = groups.flatMap((group) => group.entries).length <= MOST_UNFOLDED;
  const show = (entry: MenuEntry) => (
    <Entry
      key={entry.label.en}
      entry={entry}
      isCurrent={entry.to.name === current}
      isOnTop={entry.to.name === trail[0]}
    />
  );

  return (
    <View role="navigation" style={[styles.sidebar, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <Inline gap={3} style={styles.company}>
        <Logo size={36} />
        <Txt kind="label" lines={2}>
          {company.name}
        </Txt>
      </Inline>
      <ScrollView contentContainerStyle={styles.entries}>
        {tabs.map(show)}
        {groups.map(({ group, label, entries }) => {
          if (group === 'mine') return entries.map(show);
          const isOpen = toggled[group] ?? (fits || entries.some((entry) => entry.to.name === current));
          return (
            <View key={group}>
              <Touchable
                leads
                aria-expanded={isOpen}
                onPress={() => setToggled({ ...toggled, [group]: !isOpen })}
                style={styles.entry}
              >
                <Stack grow>
                  <Txt kind="label" color="quiet">
                    {label}
                  </Txt>
                </Stack>
                <Icon glyph={isOpen ? ChevronDown : ChevronRight} size={16} />
              </Touchable>
              {isOpen && entries.map(show)}
            </View>
          );
        })}
      </ScrollView>
      <Row
        icon={UserRound}
        title={user.fullName}
        detail={standardName(role.name)}
        end={null}
        {...go.to(identityRoutes.profile())}
      />
    </View>
  );
}
