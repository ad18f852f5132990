import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { View } from 'react-native';
import { Icon } from '../icon';
import { useT, words, type Label } from '../language';
import { Stack } from '../layout';
import { radius, size, space, themed } from '../theme';
import { Touchable } from '../touchable';
import { Txt } from '../txt';
import { Field, useBoxStyles, type FieldProps, type InputProps } from './field';

const useStyles = themed((colors) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space(2) },
  chip: {
    minHeight: size.target,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space(4),
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: colors.accentSoft, borderColor: colors.accent },
  tick: { flexDirection: 'row', alignItems: 'center', gap: space(3), minHeight: size.target },
  square: {
    width: space(6),
    height: space(6),
    borderRadius: space(1.5),
    borderWidth: 1.5,
    borderColor: colors.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ticked: { backgroundColor: colors.accent, borderColor: colors.accent },
  opener: { paddingHorizontal: space(3), paddingVertical: space(2), justifyContent: 'space-between' },
}));

interface ChipsProps<Value extends string> {
  /** Names the set for a screen reader. */
  label: Label;
  options: Partial<Record<Value, Label>>;
  /** An array makes each chip a checkbox. */
  value: NoInfer<Value> | readonly NoInfer<Value>[] | null | undefined;
  onChange: (pressed: NoInfer<Value>) => void;
  isDisabled?: boolean;
}

/** A few options, all in view. For filters, and for choices inside a `Field`. */
export function Chips<Value extends string>({ label, options, value, onChange, isDisabled }: ChipsProps<Value>) {
  const t = useT();
  const styles = useStyles();
  const isMany = Array.isArray(value);
  return (
    <View role={isMany ? 'group' : 'radiogroup'} aria-label={t(label)} style={styles.chips}>
      {(Object.entries(options) as [Value, Label][]).map(([option, text]) => {
        const isChosen = isMany ? value.includes(option) : option === value;
        return (
          <Touchable
            key={option}
            fades
            role={isMany ? 'checkbox' : 'radio'}
            aria-checked={isChosen}
            disabled={isDisabled}
            onPress={() => onChange(option)}
            style={[styles.chip, isChosen && styles.chosen]}
          >
            <Txt kind="label" color={isChosen ? 'accent' : 'text'}>
              {text}
            </Txt>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TickBox({ label, hint, error, value, onChange, isDisabled }: InputProps<boolean>) {
  const t = useT();
  const styles = useStyles();
  const under = error ?? hint;
  return (
    <Touchable
      fades
      role="checkbox"
      aria-label={t(label)}
      aria-checked={Boolean(value)}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.tick}
    >
      <View style={[styles.square, value && styles.ticked]}>
        {value && <Icon glyph={Check} color="onAccent" size={16} />}
      </View>
      <Stack grow>
        <Txt>{label}</Txt>
        {under !== undefined && (
          <Txt kind="detail" color={error ? 'bad' : 'quiet'}>
            {under}
          </Txt>
        )}
      </Stack>
    </Touchable>
  );
}

/** Looks like an input, and opens a list to choose from. */
export function Opener({
  chosen,
  placeholder = words.choose,
  onPress,
  ...field
}: FieldProps & { chosen?: Label; placeholder?: Label; onPress: () => void }) {
  const t = useT();
  const styles = useStyles();
  const box = useBoxStyles();
  return (
    <Field {...field}>
      <Touchable
        leads
        aria-label={chosen ? `${t(field.label)}: ${t(chosen)}` : t(field.label)}
        disabled={field.isDisabled}
        onPress={onPress}
        style={[box.box, styles.opener, field.error !== undefined && box.wrong, field.isDisabled && box.disabled]}
      >
        <Txt color={chosen ? 'text' : 'quiet'}>{chosen ?? placeholder}</Txt>
        <Icon glyph={ChevronDown} />
      </Touchable>
    </Field>
  );
}
