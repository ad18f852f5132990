import * as z from 'zod';
import { keysOf } from '../core/collections';
import { reveals, writes } from '../core/fields';
import { id, instant, name, note } from '../core/schemas';
import { msg } from '../core/text';
import { appointmentFields as fields } from './fields';

export const USUAL_REMINDER_MINUTES = 30;

export const appointmentStatusLabels = {
  planned: msg('Sắp tới', 'Planned'),
  done: msg('Đã gặp', 'Done'),
  cancelled: msg('Đã hủy', 'Cancelled'),
};
export const appointmentStatus = z.enum(keysOf(appointmentStatusLabels));

const remindMinutes = z
  .int()
  .min(5)
  .max(7 * 24 * 60);

export const appointment = z.object({
  id,
  customerId: id,
  customerName: name,
  title: name,
  startsAt: instant,
  remindMinutes,
  status: appointmentStatus,
  outcome: reveals(z.string().nullable(), fields.outcome),
  ownerId: id,
  ownerName: name,
});
export type Appointment = z.infer<typeof appointment>;

export const appointmentDraft = z.object({
  customerId: id,
  title: writes(name, fields.title),
  startsAt: writes(instant, fields.startsAt),
  /** How long beforehand its owner is reminded. */
  remindMinutes: remindMinutes.optional(),
  status: appointmentStatus.optional(),
  outcome: writes(note, fields.outcome).nullish(),
  /** The caller, unless a sales manager names another. */
  ownerId: id.optional(),
});
