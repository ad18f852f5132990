import { wordedIn } from '@erp/domain/core/validation';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type * as z from 'zod';
import { useLanguage } from '../../ui/language';

type Texts = Record<string, string | undefined>;

/** A form of text fields for someone who has no company yet, and so no role or outbox. */
export function useWelcomeForm<Values extends Texts>(
  schema: z.ZodType<Values>,
  initial: Partial<Values>,
  send: (values: Values) => Promise<void>,
) {
  const resolver = zodResolver(schema as z.ZodType<Texts, Texts>, wordedIn(useLanguage()));
  const { watch, setValue, handleSubmit, formState } = useForm<Texts>({ defaultValues: initial as Texts, resolver });
  const { errors, isSubmitted, isSubmitting } = formState;
  const [failure, setFailure] = useState<Error>();
  const values = watch();

  function submit() {
    if (isSubmitting) return;
    setFailure(undefined);
    void handleSubmit((valid) => send(valid as Values).catch(setFailure))();
  }

  const field = (name: keyof Values & string) => ({
    value: values[name],
    error: errors[name]?.message,
    onChange: (text: string | null) => setValue(name as string, text ?? '', { shouldValidate: isSubmitted }),
    onSubmit: submit,
  });

  return { field, submit, failure, isBusy: isSubmitting };
}
