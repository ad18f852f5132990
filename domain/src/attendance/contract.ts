import * as z from 'zod';
import { either, manages, worksIn } from '../core/access';
import { secret } from '../core/fields';
import { command, download, query } from '../core/operation';
import { byId, id, instant, listInput, name, note, nothing, pageOf, saveOf } from '../core/schemas';
import { msg } from '../core/text';
import { failsWith } from '../core/validation';
import { user } from '../identity/entities';
import { punch, punchKind, punchLabel, punchMethod } from './punches';
import { correction, shift, shiftDetail, shiftLabel } from './shifts';
import { latitude, longitude, site, siteDraft, siteLabel } from './sites';
import { month, presence, presenceRow, timesheetLabel, timesheetRow } from './timesheet';

const needsConsent = msg('Cần có sự đồng ý của người này', 'This needs the person’s consent');
const readsSites = worksIn('admin', 'hr');

const sites = {
  'sites/list': query({
    title: msg('Nơi làm việc', 'Work sites'),
    access: readsSites,
    input: listInput.extend({ archived: z.boolean().optional() }),
    output: pageOf(site.extend({ staffCount: z.int() })),
  }),
  'sites/get': query({ title: siteLabel, access: readsSites, input: byId, output: site }),
  'sites/save': command({
    title: msg('Lưu nơi làm việc', 'Save a work site'),
    access: either(worksIn('admin'), manages('hr')),
    input: saveOf(siteDraft),
    output: site,
  }),
};

const faces = {
  'users/enrollFace': command({
    title: msg('Đăng ký khuôn mặt', 'Enrol a face'),
    access: worksIn('admin'),
    input: z.object({
      userId: id,
      photoIds: z.array(id).min(1).max(5),
      consent: z.boolean().refine(Boolean, failsWith(needsConsent)),
    }),
    output: user.extend({ faceRefPhotoId: id.nullable() }),
  }),
  'users/eraseFace': command({
    title: msg('Rút lại đồng ý và xóa dữ liệu khuôn mặt', 'Withdraw consent and erase face data'),
    access: 'member',
    input: z.object({ userId: id }),
    output: nothing,
  }),
  'face/get': query({
    title: msg('Khuôn mặt đã đăng ký của một người', 'A person’s face enrolment'),
    access: 'member',
    input: byId,
    output: z.object({
      enrolment: z.object({ photoIds: z.array(id), consentAt: instant, recordedByName: name }).nullable(),
    }),
  }),
  'face/match': command({
    title: msg('So khuôn mặt', 'Match a face'),
    access: 'member',
    input: z.object({ photoId: id, userId: id }),
    output: z.object({ score: z.number() }),
  }),
};

const punches = {
  'attendance/today': query({
    title: msg('Chấm công hôm nay', 'My attendance today'),
    access: 'member',
    input: nothing,
    output: z.object({
      site: site.pick({ name: true, method: true }).nullable(),
      isEnrolled: z.boolean(),
      nextKind: punchKind,
      /** Those that began today, and one that is still open from yesterday. */
      shifts: z.array(shift),
      /** The caller oversees someone's attendance. */
      hasTeam: z.boolean(),
    }),
  }),
  'attendance/clock': command({
    title: msg('Chấm công', 'Clock in or out'),
    access: 'member',
    input: z.object({
      kind: punchKind,
      method: punchMethod,
      lat: secret(latitude).nullish(),
      lng: secret(longitude).nullish(),
      accuracyM: z.number().min(0).max(40_000_000).nullish(),
      mocked: z.boolean().optional(),
      photoId: id.nullish(),
    }),
    output: punch,
  }),
  'attendance/list': query({
    title: msg('Các lượt chấm công', 'Punches'),
    access: 'member',
    input: listInput.extend({ userId: id.optional() }),
    output: pageOf(punch),
  }),
  'attendance/get': query({
    title: punchLabel,
    access: 'member',
    input: byId,
    output: punch.extend({ canReview: z.boolean() }),
  }),
  'attendance/listReviews': query({
    title: msg('Chấm công cần xem xét', 'Punches to review'),
    access: 'member',
    input: listInput,
    output: pageOf(punch),
  }),
  'attendance/review': command({
    title: msg('Xem xét lượt chấm công', 'Review a punch'),
    access: 'member',
    input: byId.extend({ decision: z.enum(['accepted', 'rejected']), note: note.nullish() }),
    output: punch,
  }),
};

const shifts = {
  'shifts/get': query({ title: shiftLabel, access: 'member', input: byId, output: shiftDetail }),
  'shifts/correct': command({
    title: msg('Điều chỉnh ca', 'Correct a shift'),
    access: 'member',
    input: correction,
    output: shift,
  }),
  'shifts/void': command({
    title: msg('Hủy ca', 'Void a shift'),
    access: 'member',
    input: byId.extend({ reason: correction.shape.reason }),
    output: shift,
  }),
  'attendance/month': query({
    title: msg('Công trong tháng của một người', 'A person’s month'),
    access: 'member',
    input: z.object({ month, userId: id.optional() }),
    output: timesheetRow.extend({ shifts: z.array(shift), canCorrect: z.boolean() }),
  }),
  'attendance/listPresence': query({
    title: msg('Ai đi làm hôm nay', 'Who is in today'),
    access: 'member',
    input: listInput.extend({ presence: presence.optional() }),
    output: pageOf(presenceRow),
  }),
  'attendance/teamCounts': query({
    title: msg('Quân số hôm nay', 'Head count today'),
    access: 'member',
    input: nothing,
    output: z.object({ people: z.record(presence, z.int()), toReview: z.int() }),
  }),
  'attendance/timesheet': query({
    title: timesheetLabel,
    access: 'member',
    input: listInput.extend({ month }),
    output: pageOf(timesheetRow),
  }),
  'attendance/exportTimesheet': download({
    title: msg('Xuất bảng công', 'Export the timesheet'),
    access: 'member',
    input: z.object({ month }),
  }),
};

export const attendanceContract = { ...sites, ...faces, ...punches, ...shifts };
