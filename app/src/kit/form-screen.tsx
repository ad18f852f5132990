import { msg } from '@erp/domain/core/text';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { createContext, use, useEffect, type ReactNode, type RefObject } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Banner } from '../ui/banner';
import { Button, type Action } from '../ui/button';
import type { Label } from '../ui/language';
import { usePrompts } from '../ui/prompts';
import { Sheet } from '../ui/sheet';
import { Screen, type ScreenProps } from './screen';
import { goAhead } from './use-command';
import type { Form } from './use-command-form';

/** A form in a pane notes here whether it holds unsaved input, so that its list asks before replacing it. */
export const UnsavedContext = createContext<RefObject<(() => boolean) | undefined> | undefined>(undefined);

export const leave = {
  title: msg('Bỏ những gì đã nhập?', 'Discard what you entered?'),
  yes: msg('Bỏ và thoát', 'Discard and leave'),
  no: msg('Nhập tiếp', 'Keep editing'),
  isDangerous: true,
};

interface Props<Values extends FieldValues> {
  form: Form<Values>;
  /** Says what the button will do: "Issue 3 boxes". */
  action: Label;
}

export const Problem = ({ label, goAhead: onPress }: { label: Label; goAhead?: () => void }) => (
  <Banner tone={onPress ? 'warning' : 'bad'} label={label}>
    {onPress && <Button kind="plain" label={goAhead} onPress={onPress} />}
  </Banner>
);

/** `keepsDraft` is for a form that saves what is typed by itself, and so need not ask before it closes. */
export function FormScreen<Values extends FieldValues>({
  form,
  action,
  footer,
  keepsDraft,
  ...screen
}: Props<Values> & Omit<ScreenProps, 'action'> & { keepsDraft?: boolean }) {
  const navigation = useNavigation();
  const { confirm } = usePrompts();
  const { dirtyFields, isSubmitting } = form.formState;

  const isDirty = Object.keys(dirtyFields).length > 0 && !keepsDraft;

  const unsaved = use(UnsavedContext);
  useEffect(() => {
    if (!unsaved) return;
    unsaved.current = () => isDirty && !form.isSaved.current;
    return () => void (unsaved.current = undefined);
  }, [unsaved, isDirty, form.isSaved]);

  usePreventRemove(isDirty, ({ data }) => {
    if (form.isSaved.current) navigation.dispatch(data.action);
    else void confirm(leave).then((yes) => yes && navigation.dispatch(data.action));
  });

  return (
    <Screen
      width="form"
      {...screen}
      action={{ label: action, isBusy: isSubmitting, onPress: form.submit }}
      footer={
        <>
          {form.problem && <Problem {...form.problem} />}
          {footer}
        </>
      }
    />
  );
}

/** A form of one or two fields, over the record that it acts on. */
export function FormSheet<Values extends FieldValues>({
  form,
  action,
  kind = 'main',
  children,
  ...sheet
}: Props<Values> & Pick<Action, 'kind'> & { title: Label; onClose: () => void; children?: ReactNode }) {
  return (
    <Sheet {...sheet}>
      {children}
      {form.problem && <Problem {...form.problem} />}
      <Button kind={kind} isTall label={action} isBusy={form.formState.isSubmitting} onPress={form.submit} />
    </Sheet>
  );
}
