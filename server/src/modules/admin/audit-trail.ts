import { auditLabel } from '@erp/domain/admin/contract';
import { describeInput } from '@erp/domain/admin/describe-input';
import { isOperationName, operationOf } from '@erp/domain/contract';
import { manages, type Access } from '@erp/domain/core/access';
import type { RecordType } from '@erp/domain/core/records';
import { found } from '@erp/domain/core/refusal';
import { id as idSchema } from '@erp/domain/core/schemas';
import { translate } from '@erp/domain/core/text';
import { fieldCatalog } from '@erp/domain/field-catalog';
import { standardName } from '@erp/domain/setup/standard-names';
import type { Ctx } from '../../kernel/context';
import { pageOfRows } from '../../kernel/db/page';
import { anyOf } from '../../kernel/db/rows';
import { withoutHidden } from '../../kernel/field-rules';
import type { UseCase } from '../../kernel/handlers';

/** The kind of record that the operations of an area act on. */
const recordTypeByArea: Record<string, RecordType> = {
  items: 'item',
  stock: 'voucher',
  vouchers: 'voucher',
  customers: 'customer',
  suppliers: 'supplier',
  orders: 'order',
  opportunities: 'opportunity',
  appointments: 'appointment',
  approvals: 'approval',
  requests: 'request',
  invoices: 'invoice',
  payments: 'payment',
  budgets: 'budget',
  productionLines: 'productionLine',
  productionOrders: 'productionOrder',
  users: 'user',
};

const commandsOf = (ctx: Ctx) =>
  ctx.db
    .selectFrom('commands')
    .innerJoin('users', 'users.id', 'commands.userId')
    .select([
      'commands.id',
      'at',
      'userId',
      'users.fullName as userName',
      'operation',
      'recordId',
      'recordName',
      'refused',
      'input',
    ]);

type Command = Awaited<ReturnType<ReturnType<typeof commandsOf>['execute']>>[number];

async function namesOf(ctx: Ctx, commands: Command[]) {
  const ids = anyOf(
    commands.flatMap(({ input }) =>
      Object.values(input as object).flatMap((value) => idSchema.safeParse(value).data ?? []),
    ),
  );
  const named = (table: 'roles' | 'items' | 'parties') =>
    ctx.db.selectFrom(table).select(['id', 'name']).where('id', '=', ids);
  const people = ctx.db.selectFrom('users').select(['id', 'fullName as name']).where('id', '=', ids);
  const rows = await people.unionAll(named('roles')).unionAll(named('items')).unionAll(named('parties')).execute();
  return new Map(rows.map(({ id, name }) => [id, standardName(name)]));
}

/** An administrator without a module sees that something was done there, but not what. Anyone's own requests are private. */
const maySeeValues = (ctx: Ctx, access: Access) =>
  typeof access === 'string' ? ctx.may(manages('finance')) && ctx.may(manages('hr')) : ctx.may(access);

async function entriesOf(ctx: Ctx, commands: Command[]) {
  const names = await namesOf(ctx, commands);
  const lookups = { timeZone: ctx.company.timeZone, fields: fieldCatalog(), nameOf: (id: string) => names.get(id) };
  return commands.map(({ input, ...command }) => {
    const operation = isOperationName(command.operation) ? operationOf(command.operation) : undefined;
    const sent =
      operation && maySeeValues(ctx, operation.access)
        ? describeInput(
            operation.input,
            withoutHidden(operation.input, input as Record<string, unknown>, ctx.role.fieldRules),
            lookups,
          )
        : [];
    return {
      ...command,
      title: operation?.title[ctx.language] ?? command.operation,
      recordType: recordTypeByArea[command.operation.replace(/\/.*/, '')] ?? null,
      values: sent.map(({ label, value }) => ({ label: label[ctx.language], value: translate(value, ctx.language) })),
    };
  });
}

export const listAudit: UseCase<'audit/list'> = async (ctx, { userId, recordId, search, ...input }) => {
  const commands = commandsOf(ctx)
    .where((eb) => eb.and({ userId, recordId, recordName: search || undefined }))
    .where('operation', '!=', 'notifications/markRead');
  const page = await pageOfRows(commands, input, { by: ['commands.id'], descending: true });
  return { ...page, rows: await entriesOf(ctx, page.rows) };
};

export const getAudit: UseCase<'audit/get'> = async (ctx, { id }) => {
  const [entry] = await entriesOf(ctx, await commandsOf(ctx).where('commands.id', '=', id).execute());
  return found(entry, auditLabel);
};
