import type { Presence } from '@erp/domain/attendance/timesheet';
import { msg } from '@erp/domain/core/text';
import { route } from '../../kit/routes';

export const attendanceWords = {
  attendance: msg('Chấm công', 'Attendance'),
  presence: msg('Ai đi làm hôm nay', 'Who is in today'),
  reviews: msg('Chấm công cần xem xét', 'Punches to review'),
  punches: msg('Các lượt chấm công', 'All punches'),
  sites: msg('Nơi làm việc', 'Work sites'),
  addSite: msg('Thêm nơi làm việc', 'Add work site'),
};

export const attendanceRoutes = {
  tab: route<{ month?: string }>('Attendance', 'attendance'),
  presence: route<{ presence?: Presence }>('Presence', 'team/today'),
  reviews: route('PunchReviews', 'team/reviews'),
  timesheet: route<{ month?: string }>('Timesheet', 'timesheet'),
  person: route<{ userId: string; month?: string }>('PersonMonth', 'timesheet/:userId'),
  punches: route<{ userId?: string }>('Punches', 'punches'),
  punch: route<{ id: string }>('Punch', 'punches/:id'),
  newShift: route<{ userId: string }>('NewShift', 'timesheet/:userId/new'),
  shift: route<{ id: string }>('Shift', 'shifts/:id'),
  correctShift: route<{ id: string }>('CorrectShift', 'shifts/:id/correct'),
  sites: route('Sites', 'sites'),
  newSite: route('NewSite', 'sites/new'),
  site: route<{ id: string }>('Site', 'sites/:id'),
  enrol: route<{ userId: string }>('EnrolFace', 'faces/:userId'),
};
