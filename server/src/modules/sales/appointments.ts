import { addDays, instantAt, later, MINUTE } from '@erp/domain/core/dates';
import { instantText } from '@erp/domain/core/format';
import { found, parse } from '@erp/domain/core/refusal';
import { fold, msg } from '@erp/domain/core/text';
import { ALL_TIME } from '@erp/domain/reports/periods';
import { appointmentDraft, USUAL_REMINDER_MINUTES, type Appointment } from '@erp/domain/sales/appointments';
import { appointmentLabel } from '@erp/domain/sales/fields';
import type { CompanyCtx } from '../../kernel/context';
import { pageOfRows } from '../../kernel/db/page';
import { newId, upsertRows } from '../../kernel/db/rows';
import type { UseCase } from '../../kernel/handlers';
import { enqueue, type Job } from '../../kernel/jobs';
import { notify } from '../notifications/notify';
import { searchDocuments } from '../parties/search-documents';
import { checkOwned, customerName, ownerName } from './own-records';

const m = {
  title: msg('Sắp đến hẹn với {customerName}', 'Coming up: {customerName}'),
  body: msg('{title}, lúc {when}.', '{title}, on {when}.'),
};

const appointmentsOf = (ctx: CompanyCtx) =>
  ctx.db.selectFrom('appointments').selectAll().select([customerName, ownerName]);

export const listAppointments: UseCase<'appointments/list'> = async (
  ctx,
  { status, customerId, ownerId, descending, ...input },
) => {
  const { from = ALL_TIME.from, to = ALL_TIME.to } = input;
  const midnight = (date: string) => instantAt(date, '00:00', ctx.company.timeZone);
  const { matches } = await searchDocuments(ctx, 'appointments', input.search);
  const rows = appointmentsOf(ctx)
    .where((eb) => eb.and({ status, customerId, ownerId }))
    .where('startsAt', '>=', midnight(from))
    .where('startsAt', '<', midnight(addDays(to, 1)))
    .where(matches);
  return pageOfRows(rows, input, { by: ['startsAt', 'id'], descending });
};

export const getAppointment = async (ctx: CompanyCtx, { id }: { id: string }) =>
  found(await appointmentsOf(ctx).where('id', '=', id).executeTakeFirst(), appointmentLabel);

export const remindOfAppointment: Job<{ id: string }> = {
  name: 'remind of appointment',
  async run(ctx, { id }) {
    const { status, startsAt, ownerId, title, ...appointment } = await getAppointment(ctx, { id });
    if (status !== 'planned' || startsAt <= ctx.now) return;
    const body = m.body({ title, when: instantText(startsAt, ctx.company.timeZone) });
    await notify(ctx, [ownerId], 'appointment', {
      title: m.title(appointment),
      body,
      refType: 'appointment',
      refId: id,
    });
  },
};

const reminderTime = ({ startsAt, remindMinutes }: Pick<Appointment, 'startsAt' | 'remindMinutes'>) =>
  later(startsAt, -remindMinutes * MINUTE);

export const saveAppointment: UseCase<'appointments/save'> = async (ctx, { id = newId(), ...changes }) => {
  const before = await ctx.db
    .selectFrom('appointments')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  const usual = { id, status: 'planned' as const, remindMinutes: USUAL_REMINDER_MINUTES, ownerId: ctx.user.id };
  const appointment = { ...usual, ...parse(appointmentDraft, { ...before, ...changes }) };
  await checkOwned(ctx, before, appointment);
  await upsertRows(ctx.db, 'appointments', [{ ...appointment, searchText: fold(appointment.title) }]);

  // One job under the appointment's id, so a new time replaces the old. Someone just reminded is not reminded again.
  const isAtHand = (each: typeof appointment) =>
    each.status === 'planned' && reminderTime(each) <= ctx.now && ctx.now < each.startsAt;
  const wasReminded = before?.ownerId === appointment.ownerId && isAtHand(before) && isAtHand(appointment);
  if (appointment.status === 'planned' && !wasReminded)
    await enqueue(ctx, remindOfAppointment, { key: id, payload: { id }, runAt: reminderTime(appointment) });
  return getAppointment(ctx, { id });
};
