import { createHash } from 'node:crypto';
import { operationOf, type OperationName } from '@erp/domain/contract';
import { Refusal, refused } from '@erp/domain/core/refusal';
import { ownTag, project, schemaAt } from '@erp/domain/core/schema-walk';
import { id } from '@erp/domain/core/schemas';
import { msg } from '@erp/domain/core/text';
import type { Ctx } from './context';
import { insertRows, json, newId } from './db/rows';
import type { Keys } from './keys';

const reused = msg(
  'Mã clientId này đã được dùng cho một thao tác khác.',
  'This clientId was already used for something else.',
);

const refusedBefore = msg(
  'Thao tác này đã bị từ chối trước đó. Hãy kiểm tra rồi gửi lại.',
  'This was refused earlier. Check it and send it anew.',
);

export interface SentCommand {
  name: OperationName;
  input: Record<string, unknown>;
  bytes?: Buffer;
  keys: Keys;
}

export type Outcome =
  { result: unknown } | { refusal: Pick<Refusal, 'status' | 'code' | 'text' | 'details'>; hidden?: string[] };

const hiddenFrom = ({ role }: Ctx) =>
  role.fieldRules.flatMap(({ entity, field, access }) => (access === 'hidden' ? `${entity}.${field}` : []));

/** Leaves out `at`: the outbox corrects it by the device's clock error, which may differ from one try to the next. */
function fingerprintOf({ name, input, bytes, keys }: SentCommand, userId: string): string {
  const file = bytes && createHash('sha256').update(bytes).digest('base64');
  return keys.sign('command', JSON.stringify([name, userId, { ...input, at: undefined }, file]));
}

/** What people call the record that a command answered with, from fields that no rule can hide. */
function recordNameOf(name: OperationName, result: Record<string, unknown> = {}): string | null {
  const { output } = operationOf(name);
  const key = ['number', 'name', 'fullName', 'code'].find(
    (each) => typeof result[each] === 'string' && !ownTag(schemaAt(output, [each]) ?? output),
  );
  return key ? String(result[key]) : null;
}

const withoutSecrets = (name: OperationName, side: 'input' | 'output', value: unknown) =>
  project(operationOf(name)[side], value, (tag) => tag.kind !== 'secret');

function rowOf(ctx: Ctx, command: SentCommand, outcome: Outcome) {
  const result = 'result' in outcome ? (outcome.result as Record<string, unknown>) : undefined;
  return {
    id: newId(),
    userId: ctx.user.id,
    operation: command.name,
    recordId: id.safeParse(command.input.id ?? result?.id).data ?? null,
    recordName: recordNameOf(command.name, result),
    input: withoutSecrets(command.name, 'input', command.input),
    at: ctx.now,
    refused: !result,
    clientId: ctx.clientId,
    fingerprint: ctx.clientId && fingerprintOf(command, ctx.user.id),
    outcome: ctx.clientId && JSON.stringify(outcome),
  };
}

/** The last write of a command's transaction. On a repeat the unique `clientId` fails it, and with it the repeat's work. */
export const logCommand = (ctx: Ctx, command: SentCommand, result: unknown) =>
  insertRows(ctx.db, 'commands', [rowOf(ctx, command, { result: withoutSecrets(command.name, 'output', result) })]);

/** After a try has failed: the outcome that its `clientId` already has, or else this refusal, which is then kept. */
export async function firstOutcome(
  ctx: Ctx,
  command: SentCommand,
  { status, code, text, details }: Refusal,
): Promise<Outcome> {
  const row = rowOf(ctx, command, { refusal: { status, code, text, details }, hidden: hiddenFrom(ctx) });
  await ctx.db
    .insertInto('commands')
    .values({ ...row, input: json(row.input) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const first = await ctx.db
    .selectFrom('commands')
    .select(['fingerprint', 'outcome'])
    .where('clientId', '=', ctx.clientId)
    .executeTakeFirstOrThrow();
  if (first.fingerprint !== row.fingerprint) throw refused('client_id_reused', reused, { field: 'clientId' });
  const outcome = JSON.parse(first.outcome ?? '') as Outcome;
  if ('result' in outcome || hiddenFrom(ctx).every((field) => outcome.hidden?.includes(field))) return outcome;
  // Its words may quote a figure that has been hidden since.
  return { refusal: { ...outcome.refusal, text: refusedBefore } };
}

export function resultOf(outcome: Outcome): unknown {
  if ('result' in outcome) return outcome.result;
  const { status, code, text, details } = outcome.refusal;
  throw new Refusal(status, code, text, details);
}
