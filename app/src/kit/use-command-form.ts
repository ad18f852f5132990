import { operationOf, type CommandName, type Input, type Output } from '@erp/domain/contract';
import { accessTo, type FieldAccess, type FieldRule, type Tag } from '@erp/domain/core/fields';
import { project, schemaAt } from '@erp/domain/core/schema-walk';
import { wordedIn } from '@erp/domain/core/validation';
import { zodResolver } from '@hookform/resolvers/zod';
import { use, useRef, useState, type RefObject } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import * as z from 'zod';
import type { Written } from '../data/outbox';
import { ApiError } from '../data/transport';
import { useClient, useMember } from '../data/use-client';
import { useLanguage, words, type Label } from '../ui/language';
import { changesTo, useCarriedInput } from './use-carried-input';
import { confirmFlagOf, problemOf, useSend } from './use-command';
import { HereContext } from './use-go';

export interface Form<Values extends FieldValues> extends UseFormReturn<Values> {
  schema: z.ZodType;
  submit: () => void;
  /** A failure that belongs to no field on the screen. `goAhead` is there when it is only a warning. */
  problem?: { label: Label; goAhead?: () => void };
  /** The names of the fields on the screen. */
  shown: Set<string>;
  isSaved: RefObject<boolean>;
}

interface Options<Name extends CommandName> {
  /** With an `id`, a `save` sends only the fields that differ from these. */
  initial?: DefaultValues<Input<Name>>;
  /** Stricter rules than the operation's own, such as the draft behind a `save`. */
  schema?: z.ZodType;
  /** A last step before sending, as to add a quoted total or queue photos. */
  prepare?: (input: Input<Name>) => Input<Name> | Promise<Input<Name>>;
  /** Names the write while it waits in the outbox. */
  summary?: (input: Input<Name>) => Label;
  /** The toast once the server has it. */
  done?: Label;
  onDone: (written: Written<Output<Name>>, input: Input<Name>) => void;
}

/** What a role may do with an input. One that only reveals a field can be filled in by anyone who sees that. */
export function inputAccess(rules: readonly FieldRule[], tag?: Tag): FieldAccess {
  const accesses = tag?.fields.map((field) => accessTo(rules, field)) ?? [];
  return accesses.includes('hidden')
    ? 'hidden'
    : accesses.includes('read') && tag?.kind === 'writes'
      ? 'read'
      : 'write';
}

/** Inputs give null for empty. Where the schema has no null, empty means not sent. */
function withoutEmpties(schema: z.ZodType, value: unknown, path: string[] = []): unknown {
  if (value === null) return z.safeParse(schemaAt(schema, path) ?? z.never(), null).success ? null : undefined;
  if (Array.isArray(value)) return value.map((each, index) => withoutEmpties(schema, each, [...path, String(index)]));
  if (typeof value !== 'object') return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, each]) => [key, withoutEmpties(schema, each, [...path, key])]),
  );
}

function messagesIn(errors: object, path: string[] = []): { field: string; message: string }[] {
  if ('message' in errors && typeof errors.message === 'string')
    return [{ field: path.join('.'), message: errors.message }];
  return Object.entries(errors).flatMap(([key, inner]) => (inner ? messagesIn(inner as object, [...path, key]) : []));
}

/** A form for one command, validated by the contract's own schema and obeying the role's field rules. */
export function useCommandForm<Name extends CommandName>(name: Name, options: Options<Name>): Form<Input<Name>> {
  type Values = Input<Name>;
  const { schema = operationOf(name).input, prepare = (input) => input, done = words.saved } = options;
  const language = useLanguage();
  const send = useSend(name);
  const { fieldRules } = useMember().role;
  const { outbox } = useClient();
  const retry = use(HereContext)?.link.params?.retry;

  const [{ initial, refused, shown }] = useState(() => ({
    initial: (options.initial ?? {}) as Record<string, unknown>,
    refused: outbox.state.getState().entries.find((entry) => entry.clientId === retry && entry.name === name),
    shown: new Set<string>(),
  }));
  const [problem, setProblem] = useState<Form<Values>['problem']>(
    refused?.refusal && { label: refused.refusal.message },
  );
  const isSaved = useRef(false);
  const isSending = useRef(false);

  const validate = zodResolver(
    schema as z.ZodType<FieldValues, FieldValues>,
    wordedIn(language),
  ) as unknown as Resolver<Values>;
  const form = useForm<Values>({
    defaultValues: { ...initial, ...refused?.input } as DefaultValues<Values>,
    resolver: (values, ...rest) => validate(withoutEmpties(schema, values) as Values, ...rest),
  });

  useCarriedInput(form, name, initial);

  /** Sending only what changed keeps a colleague's edit of another field. */
  function toSend(values: Values): Values {
    const allowed = project(schema, values, (tag) => inputAccess(fieldRules, tag) === 'write');
    if (!name.endsWith('/save') || !initial.id) return allowed;
    return { ...changesTo(initial, allowed), id: initial.id } as Values;
  }

  async function deliver(values: Values, confirmed: object) {
    try {
      const input = { ...(await prepare(toSend(values))), ...confirmed };
      const written = await send(input, { done, summary: options.summary?.(values), replaces: refused?.clientId });
      isSaved.current = true;
      options.onDone(written, values);
    } catch (error) {
      const flag = confirmFlagOf(error);
      const field = error instanceof ApiError && error.failure.details?.field;
      if (flag) setProblem({ label: problemOf(error), goAhead: () => submit({ ...confirmed, [flag]: true }) });
      else if (field && shown.has(field))
        form.setError(field as FieldPath<Values>, { message: error.message }, { shouldFocus: true });
      else setProblem({ label: problemOf(error) });
    }
  }

  function showUnplaced(errors: object) {
    const messages = messagesIn(errors);
    if (messages[0] && !messages.some(({ field }) => shown.has(field))) setProblem({ label: messages[0].message });
  }

  function submit(confirmed: object = {}) {
    if (isSending.current) return;
    isSending.current = true;
    setProblem(undefined);
    void form
      .handleSubmit((values) => deliver(values, confirmed), showUnplaced)()
      .finally(() => (isSending.current = false));
  }

  return { ...form, schema, problem, shown, isSaved, submit: () => submit() };
}
