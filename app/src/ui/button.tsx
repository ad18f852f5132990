import { ActivityIndicator, View } from 'react-native';
import { CountBadge } from './badge';
import { Icon, type Glyph } from './icon';
import { useT, type Label } from './language';
import { radius, size, space, themed, useColors } from './theme';
import { Touchable, type Press } from './touchable';
import { Txt } from './txt';

const looks = {
  main: { fill: 'accent', ink: 'onAccent' },
  soft: { fill: 'accentSoft', ink: 'accent' },
  danger: { fill: 'badSoft', ink: 'bad' },
  plain: { fill: undefined, ink: 'accent' },
} as const;

export interface Action extends Press {
  label: Label;
  icon?: Glyph;
  kind?: keyof typeof looks;
  isBusy?: boolean;
  isDisabled?: boolean;
}

const useStyles = themed(() => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space(2),
    paddingHorizontal: space(4),
    paddingVertical: space(2),
    borderRadius: radius.group,
  },
  round: {
    width: size.target,
    height: size.target,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { position: 'absolute', top: space(1), left: space(6) },
}));

export function Button({
  label,
  icon,
  kind = 'soft',
  isBusy,
  isDisabled,
  isTall = kind === 'main',
  ...press
}: Action & { isTall?: boolean }) {
  const t = useT();
  const styles = useStyles();
  const colors = useColors();
  const { fill, ink } = isDisabled ? ({ fill: 'fill', ink: 'quiet' } as const) : looks[kind];
  return (
    <Touchable
      {...press}
      fades={kind !== 'plain'}
      aria-label={t(label)}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      style={[
        styles.button,
        { minHeight: isTall ? size.mainAction : size.target, backgroundColor: fill && colors[fill] },
      ]}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={colors[ink]} /> : icon && <Icon glyph={icon} color={ink} />}
      <Txt kind="strong" color={ink} align="center">
        {label}
      </Txt>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon,
  count,
  isBusy,
  isDisabled,
  kind,
  ...press
}: Action & { icon: Glyph; count?: number; leads?: boolean }) {
  const t = useT();
  const styles = useStyles();
  const { accent } = useColors();
  return (
    <Touchable {...press} aria-label={t(label)} disabled={isBusy || isDisabled} style={styles.round}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={accent} />
      ) : (
        <Icon glyph={icon} color={isDisabled ? 'outline' : kind === 'danger' ? 'bad' : 'accent'} size={22} />
      )}
      <View style={styles.count}>
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}
