import { isQueryName, operationOf, type OperationName } from '@erp/domain/contract';
import { notAllowed, parse, Refusal } from '@erp/domain/core/refusal';
import { code } from '@erp/domain/core/schemas';
import { msg, type Language } from '@erp/domain/core/text';
import { isPassingFault } from '@erp/domain/core/wire';
import pg from 'pg';
import * as z from 'zod';
import { firstOutcome, logCommand, resultOf } from './command-log';
import type { Ctx, Member, Services, SessionCtx } from './context';
import type { Footprint } from './db/footprint';
import { manyRecords, type Getter } from './documents/many-records';
import { onStreamFault } from './documents/stream-fault';
import { faultOf, refusalOf } from './failures';
import { refuseProtectedWrites, withoutHidden } from './field-rules';
import type { FileReply, Handlers, Outside } from './handlers';
import { inLikelySession, inSession, memberCtx, type Caller } from './scopes';

const MAX_IN_FLIGHT = 200;
const MAX_DEADLOCK_RETRIES = 2;

const tooManyAtOnce = msg(
  'Quá nhiều yêu cầu cùng lúc (tối đa {limit}). Hãy chờ các yêu cầu trước xong.',
  'Too many requests at once (the limit is {limit}). Wait for earlier ones to finish.',
);

export const commandEnvelope = z.object({ clientId: code.nullish() });

export interface Request {
  name: OperationName;
  body: unknown;
  token?: string;
  language: Language;
  networkAddress?: string;
  upload?: { bytes: Buffer; contentType: string };
}

export interface Answer {
  output: unknown;
  member?: Member;
  footprint?: Footprint;
}

type Input = Record<string, unknown>;
/** `Handlers` ties each name to its own types. Past that check the pipeline treats them all alike. */
type Run = (context: unknown, input: Input) => Promise<unknown>;
type AnyHandler =
  Run | { prepare(outside: Outside, input: Input): Promise<Run>; shortcut?(input: Input): Run | undefined };

/** A request on its way through, which learns whose it is. */
interface Call extends Request {
  caller: Caller;
  member?: Member;
  /** A long read-only transaction, which its use case reads in place of its own. */
  snapshot?: Pick<Ctx, 'db'>;
}

/** The one path of every operation, over HTTP and WebSocket alike. It throws nothing but a `Refusal`. */
export class Pipeline {
  private readonly inFlight = new Map<string, number>();
  private readonly handlers: Record<OperationName, AnyHandler>;

  constructor(
    private readonly services: Services,
    handlers: Handlers,
  ) {
    this.handlers = handlers as unknown as Record<OperationName, AnyHandler>;
  }

  async run(request: Request): Promise<Answer> {
    const { name, language, networkAddress = '' } = request;
    const { access, input } = operationOf(name);
    const timing = { startedAt: Date.now(), status: 200 };
    let call: Call | undefined;
    const where = () => ({ operation: name, companyId: call?.member?.company.id });
    try {
      if (access === 'public') {
        return {
          output: await (this.handlers[name] as Run)(
            { services: this.services, language, networkAddress },
            parse(input, request.body) as Input,
          ),
        };
      }
      call = {
        caller: { sessionId: await this.services.tokens.sessionOf(request.token), language, clientId: null },
        ...request,
      };
      return await this.withinLimit(call);
    } catch (error) {
      const refusal = refusalOf(error);
      if (!refusal) this.services.report(error, where());
      const failure = refusal ?? faultOf(error);
      timing.status = failure.status;
      throw failure;
    } finally {
      this.services.trace?.(where(), timing);
    }
  }

  private async withinLimit(call: Call): Promise<Answer> {
    const { sessionId } = call.caller;
    const running = this.inFlight.get(sessionId) ?? 0;
    if (running >= MAX_IN_FLIGHT) throw new Refusal(429, 'too_many', tooManyAtOnce({ limit: MAX_IN_FLIGHT }));
    this.inFlight.set(sessionId, running + 1);
    try {
      return await (operationOf(call.name).kind === 'command' ? this.once(call) : this.perform(call));
    } finally {
      const left = (this.inFlight.get(sessionId) ?? 1) - 1;
      if (left) this.inFlight.set(sessionId, left);
      else this.inFlight.delete(sessionId);
    }
  }

  /** Tries first and looks for an earlier outcome only on failure, so a first try pays nothing for being repeatable. */
  private async once(call: Call): Promise<Answer> {
    const { input: schema, output } = operationOf(call.name);
    call.caller.clientId = parse(commandEnvelope, call.body).clientId ?? null;
    try {
      return await this.perform(call);
    } catch (error) {
      const refusal = refusalOf(error);
      const input = schema.safeParse(call.body).data as Input | undefined;
      if (!refusal || isPassingFault(refusal.status) || !call.caller.clientId || !call.member || !input) throw error;
      const command = { name: call.name, input, bytes: call.upload?.bytes, keys: this.services.keys };
      const { outcome, role } = await inSession(this.services, call.caller, 'write', async (session) => {
        const ctx = memberCtx(session);
        return { outcome: await firstOutcome(ctx, command, refusal), role: ctx.role };
      });
      return { output: withoutHidden(output, resultOf(outcome), role.fieldRules) };
    }
  }

  private handlerFor({ name, body }: Call): AnyHandler {
    const handler = this.handlers[name];
    if (typeof handler === 'function' || !handler.shortcut) return handler;
    const input = operationOf(name).input.safeParse(body).data as Input | undefined;
    return (input && handler.shortcut(input)) ?? handler;
  }

  private async perform(call: Call): Promise<Answer> {
    const handler = this.handlerFor(call);
    if (typeof handler === 'function' && operationOf(call.name).kind !== 'download')
      return this.transact(call, handler, inLikelySession);

    const { ctx, input } = await inSession(this.services, call.caller, 'read', (session) => this.admit(call, session));
    const outside = this.outside(call, ctx as Ctx);
    if (typeof handler !== 'function') return this.transact(call, await handler.prepare(outside, input), inSession);
    const file = (await handler(outside, input)) as FileReply;
    onStreamFault(file, (error) =>
      this.services.report(error, { operation: call.name, companyId: outside.company.id }),
    );
    return { output: file };
  }

  private async transact(
    call: Call,
    useCase: Run,
    scope: typeof inSession,
    retries = MAX_DEADLOCK_RETRIES,
  ): Promise<Answer> {
    const { kind, output } = operationOf(call.name);
    try {
      return await scope(this.services, call.caller, kind === 'command' ? 'write' : 'read', async (session) => {
        const { ctx, input } = await this.admit(call, session);
        const result = await useCase(ctx && call.snapshot ? { ...ctx, ...call.snapshot } : (ctx ?? session), input);
        const { member, tx } = session;
        if (kind === 'command' && member) {
          const command = { name: call.name, input, bytes: call.upload?.bytes, keys: this.services.keys };
          await logCommand(ctx ?? memberCtx(session), command, result);
        }
        return {
          output: withoutHidden(output, result, member?.role.fieldRules ?? []),
          member,
          footprint: tx.footprint,
        };
      });
    } catch (error) {
      if (!(error instanceof pg.DatabaseError && error.code === '40P01' && retries)) throw error;
      this.services.report(error, { operation: call.name, companyId: call.member?.company.id });
      return this.transact(call, useCase, scope, retries - 1);
    }
  }

  /** Checks access, validates, and refuses writes to protected fields. */
  private async admit(call: Call, session: SessionCtx): Promise<{ ctx?: Ctx; input: Input }> {
    const { access, input: schema } = operationOf(call.name);
    call.member = session.member;
    const ctx = access === 'signedIn' ? undefined : memberCtx(session);
    if (ctx && !ctx.may(access)) throw notAllowed();
    const input = parse(schema, call.body) as Input;
    if (ctx)
      await refuseProtectedWrites(schema, input, ctx.role.fieldRules, () => this.currentRecord(call.name, ctx, input));
    return { ctx, input };
  }

  /** What `things/get` answers for the record that `things/save` is about to change. */
  private async currentRecord(name: OperationName, ctx: Ctx, { id }: Input): Promise<Input | undefined> {
    const getter = name.replace(/[^/]+$/, 'get');
    if (!id || !isQueryName(getter)) return undefined;
    try {
      return (await (this.handlers[getter] as Run)(ctx, { id })) as Input;
    } catch (error) {
      if (error instanceof Refusal) return undefined;
      throw error;
    }
  }

  private readMany(call: Call, ids: string[]): Promise<unknown[]> {
    return inSession(this.services, call.caller, 'read', async (session) => {
      const ctx = { ...((await this.admit(call, session)).ctx as Ctx), ...call.snapshot };
      const records = await manyRecords(ctx, this.handlers[call.name] as Getter, ids);
      return withoutHidden(z.array(operationOf(call.name).output), records, ctx.role.fieldRules);
    });
  }

  private outside(call: Call, ctx: Ctx): Outside {
    const { db, dbAbout, dependsOn, dependsOnlyOn, ...person } = ctx;
    const look: Outside['look'] = (work) =>
      inSession(this.services, call.caller, 'read', (session) => work(memberCtx(session)));
    const { ports, keys } = this.services;
    return {
      ...person,
      ports,
      keys,
      ...(call.upload ?? { bytes: Buffer.alloc(0), contentType: '' }),
      read: async (name, body) => (await this.perform({ ...call, name, body, upload: undefined })).output as never,
      readMany: (name, ids) => this.readMany({ ...call, name, body: { id: ids[0] } }, ids),
      atOneMoment: (work) => look(({ db }) => work(this.outside({ ...call, snapshot: { db } }, ctx))),
      look,
    };
  }
}
