import type { ReactNode } from 'react';
import { View } from 'react-native';
import { toneIcons, type Status } from './badge';
import { Icon } from './icon';
import { Inline } from './layout';
import { radius, space, useColors } from './theme';
import { Txt } from './txt';

/** A sentence that the reader should not miss, with room for buttons beneath it. */
export function Banner({ label, tone, icon = toneIcons[tone], children }: Status & { children?: ReactNode }) {
  const backgroundColor = useColors()[`${tone}Soft`];
  return (
    <View
      role={tone === 'bad' ? 'alert' : undefined}
      style={{ backgroundColor, borderRadius: radius.group, padding: space(3), gap: space(2) }}
    >
      <Inline style={{ alignItems: 'flex-start' }}>
        <Icon glyph={icon} color={tone} />
        <Txt kind="label" color={tone}>
          {label}
        </Txt>
      </Inline>
      {children}
    </View>
  );
}
