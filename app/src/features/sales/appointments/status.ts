import { msg } from '@erp/domain/core/text';
import { appointmentStatusLabels, type Appointment } from '@erp/domain/sales/appointments';
import { match } from 'ts-pattern';
import type { Status } from '../../../ui/badge';

const needsOutcome = msg('Chờ kết quả', 'Needs outcome');

export function appointmentStatusOf({ status, startsAt }: Appointment, now: string): Status {
  const label = appointmentStatusLabels[status];
  return match<typeof status, Status>(status)
    .with('planned', () => (startsAt < now ? { tone: 'warning', label: needsOutcome } : { tone: 'accent', label }))
    .with('done', () => ({ tone: 'good', label }))
    .with('cancelled', () => ({ tone: 'quiet', label }))
    .exhaustive();
}
