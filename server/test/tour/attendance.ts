import { addDays } from '@erp/domain/core/dates';
import { drawnPortrait } from '../../dev/pictures';

const portraits = await Promise.all(['navy', 'teal', 'maroon', 'olive'].map((shirt) => drawnPortrait('silver', shirt)));

export async function tourAttendance({ admin, employee, vary, read, refused, today }) {
  const userId = employee.id;
  const site = await admin.call('sites/save', {
    name: 'Xưởng Ban Mai',
    lat: 12.6667,
    lng: 108.05,
    radiusM: 200,
    method: 'either',
  });
  await admin.call('users/save', { id: userId, siteId: site.id });
  const [enrolled, probe, selfie] = [
    await admin.upload('a.jpg', portraits[0]),
    await admin.upload('b.jpg', portraits[1]),
    await employee.upload('c.jpg', portraits[vary('Attendance.photoId', 2, 3)]),
  ];
  await admin.call('users/enrollFace', { userId, photoIds: [enrolled.id], consent: true });
  await admin.call('face/match', { userId, photoId: probe.id });

  const far = {
    lat: vary('Attendance.lat', 12.671357, 12.672468),
    lng: vary('Attendance.lng', 108.059753, 108.058642),
    accuracyM: 10,
  };
  const rejected = await employee.call('attendance/clock', { kind: 'in', method: 'gps', ...far });
  await employee.call('attendance/clock', { kind: 'in', method: 'gps', lat: site.lat, lng: site.lng, accuracyM: 10 });
  const doubtful = await employee.call('attendance/clock', { kind: 'out', method: 'face', photoId: selfie.id });
  await refused('attendance/clock', { kind: 'out', method: 'gps', ...far }, employee);
  await read({
    'files/download': { id: selfie.id },
    'attendance/listReviews': {},
    'attendance/get': { id: rejected.id },
  });
  await admin.call('attendance/review', { id: doubtful.id, decision: 'accepted', note: 'Đã hỏi lại' });

  const shift = await admin.call('shifts/correct', {
    userId,
    date: addDays(today, -2),
    start: '08:00',
    end: '17:00',
    reason: 'Đã hỏi lại',
  });
  await admin.call('shifts/void', { id: shift.id, reason: 'Đã hỏi lại' });
  await admin.call('users/eraseFace', { userId });

  const month = today.slice(0, 7);
  await read({ 'attendance/today': {}, 'attendance/list': {}, 'attendance/month': { month } }, employee);
  await read({
    'sites/list': {},
    'sites/get': { id: site.id },
    'face/get': { id: userId },
    'attendance/get': { id: doubtful.id },
    'shifts/get': { id: shift.id },
    'attendance/listPresence': {},
    'attendance/teamCounts': {},
    'attendance/timesheet': { month },
    'attendance/exportTimesheet': { month },
  });
}
