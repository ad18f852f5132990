import type { attendanceContract } from '@erp/domain/attendance/contract';
import { withMany } from '../../kernel/documents/many-records';
import type { ServerModule } from '../../kernel/handlers';
import { clock } from './clock';
import { closeForgottenShifts } from './close-forgotten';
import { correctShift, strikeShift } from './correct-shift';
import { enrolFace, getEnrolment } from './enrol-face';
import { eraseOldPunchPhotos, withdrawConsent } from './erase';
import { exportTimesheet } from './export-timesheet';
import { matchFace } from './match-face';
import { countTeam, listPresence } from './presence';
import { getPunch, listPunches, listReviews } from './read-punches';
import { getShift, getToday, shiftsWithCorrections } from './read-shifts';
import { reviewPunch } from './review-punch';
import { getSite, listSites, saveSite } from './sites';
import { getMonth, listTimesheet } from './timesheet';

export const attendance: ServerModule<typeof attendanceContract> = {
  handlers: {
    'sites/list': listSites,
    'sites/get': getSite,
    'sites/save': saveSite,
    'users/enrollFace': enrolFace,
    'users/eraseFace': withdrawConsent,
    'face/get': getEnrolment,
    'face/match': matchFace,
    'attendance/today': getToday,
    'attendance/clock': clock,
    'attendance/list': listPunches,
    'attendance/get': getPunch,
    'attendance/listReviews': listReviews,
    'attendance/review': reviewPunch,
    'shifts/get': withMany<'shifts/get'>(getShift, shiftsWithCorrections),
    'shifts/correct': correctShift,
    'shifts/void': strikeShift,
    'attendance/month': getMonth,
    'attendance/listPresence': listPresence,
    'attendance/teamCounts': countTeam,
    'attendance/timesheet': listTimesheet,
    'attendance/exportTimesheet': exportTimesheet,
  },
  jobs: [closeForgottenShifts, eraseOldPunchPhotos],
};
