import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useT, type Label } from '../language';
import { Stack } from '../layout';
import { fontFamily, radius, size, space, themed, typography, useColors } from '../theme';
import { Txt } from '../txt';

export interface FieldProps {
  label: Label;
  hint?: Label;
  error?: Label;
  isDisabled?: boolean;
}

/** Every input takes and gives its value in wire form, with null for empty. */
export interface InputProps<Value> extends FieldProps {
  value: Value | null | undefined;
  onChange: (value: Value | null) => void;
}

export const useBoxStyles = themed((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.target,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.small,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  wrong: { borderColor: colors.bad },
  disabled: { backgroundColor: colors.ground, borderColor: colors.line },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: space(3),
    paddingVertical: space(2),
    fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  tall: { minHeight: space(20), textAlignVertical: 'top' },
}));

export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  const under = error ?? hint;
  return (
    <Stack gap={1}>
      <Txt kind="label">{label}</Txt>
      {children}
      {under !== undefined && (
        <View role={error ? 'alert' : undefined}>
          <Txt kind="detail" color={error ? 'bad' : 'quiet'}>
            {under}
          </Txt>
        </View>
      )}
    </Stack>
  );
}

export interface TypingProps extends Pick<
  TextInputProps,
  | 'autoFocus'
  | 'autoCapitalize'
  | 'autoComplete'
  | 'inputMode'
  | 'multiline'
  | 'maxLength'
  | 'onKeyPress'
  | 'blurOnSubmit'
  | 'selectTextOnFocus'
> {
  placeholder?: Label;
  /** Enter was pressed. */
  onSubmit?: () => void;
  onBlur?: () => void;
  /** A unit or a button, inside the box. */
  end?: ReactNode;
  ref?: Ref<TextInput>;
}

/** Never rewrites what is typed, which would break Telex input in the middle of a word. */
export function TextBox({
  label,
  hint,
  error,
  isDisabled,
  value,
  onChange,
  placeholder,
  onSubmit,
  onBlur,
  end,
  ...typing
}: InputProps<string> & TypingProps) {
  const t = useT();
  const styles = useBoxStyles();
  const [isFocused, setFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          error !== undefined && styles.wrong,
          isDisabled && styles.disabled,
        ]}
      >
        <TextInput
          {...typing}
          aria-label={t(label)}
          value={value ?? ''}
          readOnly={isDisabled}
          autoCorrect={false}
          placeholder={placeholder && t(placeholder)}
          placeholderTextColor={useColors().quiet}
          onChangeText={(text) => onChange(text || null)}
          onSubmitEditing={typing.multiline ? undefined : onSubmit}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[styles.input, typing.multiline && styles.tall]}
        />
        {end}
      </View>
    </Field>
  );
}

/** The text of an input whose value is not its text: as it was typed while the value is still that, else spelled out. */
export function useTypedText<Value>(value: Value | null | undefined, spell: (value: Value) => string) {
  const [typed, setTyped] = useState<{ text: string; value: Value | null }>();
  const isEmpty = value === null || value === undefined;
  return [typed && Object.is(typed.value, value ?? null) ? typed.text : isEmpty ? '' : spell(value), setTyped] as const;
}
