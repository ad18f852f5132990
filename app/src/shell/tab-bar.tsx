import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { useFeatures, type MenuEntry } from '../kit/routes';
import { useGo } from '../kit/use-go';
import { CountBadge } from '../ui/badge';
import { Icon } from '../ui/icon';
import { useT } from '../ui/language';
import { size, space, themed } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { Txt } from '../ui/txt';

const useStyles = themed((colors) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.line },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: size.mainAction,
    paddingTop: space(2),
    paddingBottom: space(1),
  },
  count: { position: 'absolute', top: space(1), left: '54%' },
}));

function Tab({
  entry: { label, icon, to, useCount },
  isCurrent,
  onPress,
}: {
  entry: MenuEntry;
  isCurrent: boolean;
  onPress: () => void;
}) {
  const styles = useStyles();
  const color = isCurrent ? 'accent' : 'quiet';
  return (
    <Touchable
      fades
      leads
      role="tab"
      aria-label={useT()(label)}
      aria-selected={isCurrent}
      onPress={onPress}
      onPressIn={useGo().to(to).onPressIn}
      style={styles.tab}
    >
      <Icon glyph={icon} color={color} size={24} />
      <Txt isConfined kind="badge" color={color} align="center">
        {label}
      </Txt>
      <View style={styles.count}>
        <CountBadge count={useCount?.()} />
      </View>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const tabs = useFeatures().menu.filter((entry) => entry.group === 'tabs');
  return (
    <View role="tablist" style={[useStyles().bar, { paddingBottom: insets.bottom }]}>
      {tabs.map((entry) => (
        <Tab
          key={entry.to.name}
          entry={entry}
          isCurrent={state.routes[state.index]?.name === entry.to.name}
          onPress={() => navigation.navigate(entry.to.name)}
        />
      ))}
    </View>
  );
}
