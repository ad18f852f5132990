import { addDays } from '@erp/domain/core/dates';
import { drawnPhoto } from '../../dev/pictures';

const photo = await drawnPhoto();

export async function tourRequests(tour) {
  const { admin, employee, vary, text, today } = tour;
  await admin.call('calendar/save', { annualLeaveDays: 14 });

  const requests = {
    LeaveRequest: { type: 'leave', from: addDays(today, 7), to: addDays(today, 17), leaveType: 'unpaid' },
    OvertimeRequest: { type: 'overtime', date: today, hours: '2' },
    ExpenseRequest: { type: 'expense', trip: 'Đà Nẵng', amount: vary('ExpenseRequest.amount', 1_357_913, 1_468_024) },
    SpendRequest: { type: 'spend', category: 'rent', amount: vary('SpendRequest.amount', 2_468_135, 2_579_246) },
  };
  for (const [entity, input] of Object.entries(requests)) {
    const { id: photoId } = await employee.upload('receipt.jpg', photo, 'image/jpeg');
    const photoIds = vary(`${entity}.photoIds`, [photoId], []);
    const request = await employee.call('requests/submit', { ...input, note: text(`${entity}.note`), photoIds });
    tour[input.type] = request;
    await tour.read({
      'requests/get': { id: request.id },
      'approvals/get': { id: request.approvalId },
      'approvals/forRecord': { id: request.id },
    });
    await admin.post('files/download', { id: photoId });
  }

  await admin.call('approvals/decide', { id: tour.spend.approvalId, decision: 'approved' });
  await admin.call('approvals/decide', {
    id: tour.overtime.approvalId,
    decision: 'rejected',
    reason: text('Approval.reason'),
  });
  await tour.refused('approvals/decide', { id: tour.overtime.approvalId, decision: 'approved' });
  const approved = await employee.call('requests/submit', requests.ExpenseRequest);
  await admin.call('approvals/decide', { id: approved.approvalId, decision: 'approved' });
  const mistaken = await employee.call('requests/submit', requests.SpendRequest);
  await employee.call('requests/cancel', { id: mistaken.id });

  const { id } = await employee.upload('note.csv', Buffer.from('Ban Mai'));
  await tour.read(
    { 'requests/list': {}, 'requests/balance': {}, 'calendar/get': {}, 'files/get': { id }, 'files/download': { id } },
    employee,
  );
  await tour.read({ 'approvals/listPending': {}, 'approvals/listDecided': {}, 'approvals/count': {} });
}
