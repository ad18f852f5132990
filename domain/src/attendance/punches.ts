import { match } from 'ts-pattern';
import * as z from 'zod';
import { keysOf } from '../core/collections';
import { defineFields, reveals, secret } from '../core/fields';
import { numberText } from '../core/format';
import { id, instant, name } from '../core/schemas';
import { msg, type Text } from '../core/text';
import { latitude, longitude, methodLabels, metresBetween, type Point, type Site } from './sites';

export const WORST_ACCURACY_M = 100;
export const ACCEPT_SCORE = 0.8;
export const REVIEW_SCORE = 0.6;

export const punchLabel = msg('Lượt chấm công', 'Punch');
export const faceNotEnrolled = msg('Chưa đăng ký khuôn mặt', 'Face not enrolled');
export const noFaceFound = msg(
  'Không thấy khuôn mặt nào trong ảnh. Hãy nhìn thẳng vào máy ảnh ở nơi đủ sáng.',
  'No face was found in the photo. Look straight at the camera, in good light.',
);

export const punchFields = defineFields('Attendance', msg('Chấm công', 'Attendance'), {
  at: msg('Thời điểm', 'Time'),
  lat: msg('Vĩ độ', 'Latitude'),
  lng: msg('Kinh độ', 'Longitude'),
  photoId: msg('Ảnh chấm công', 'Punch photo'),
});

export const punchKindLabels = { in: msg('Vào ca', 'In'), out: msg('Ra ca', 'Out') };
export const punchKind = z.enum(keysOf(punchKindLabels));
export const punchMethod = z.enum(keysOf(methodLabels));

export const resultLabels = {
  accepted: msg('Hợp lệ', 'Accepted'),
  review: msg('Chờ xem xét', 'In review'),
  rejected: msg('Không hợp lệ', 'Rejected'),
};
export type PunchResult = keyof typeof resultLabels;

/** What can be wrong with a punch, and what then becomes of it. */
const doubts = {
  tooFar: 'rejected',
  poorAccuracy: 'rejected',
  noFace: 'rejected',
  otherFace: 'rejected',
  mocked: 'review',
  unsureFace: 'review',
  matcherFailed: 'review',
  forgotten: 'review',
} as const;
export type Doubt = keyof typeof doubts;

export const resultOf = (doubt: Doubt | null): PunchResult => (doubt ? doubts[doubt] : 'accepted');

export const punch = z.object({
  id,
  userId: id,
  userName: name,
  /** Null for one that was rejected on the spot. */
  shiftId: id.nullable(),
  kind: punchKind,
  at: instant,
  method: punchMethod,
  result: z.enum(keysOf(resultLabels)),
  doubt: z.enum(keysOf(doubts)).nullable(),
  /** May state the distance, which narrows down the position. */
  message: reveals(z.string(), punchFields.lat, punchFields.lng),
  lat: reveals(secret(latitude.nullable()), punchFields.lat),
  lng: reveals(secret(longitude.nullable()), punchFields.lng),
  accuracyM: z.int().nullable(),
  distanceM: reveals(z.int().nullable(), punchFields.lat, punchFields.lng),
  photoId: reveals(id.nullable(), punchFields.photoId),
  score: z.number().nullable(),
  reviewerName: name.nullable(),
  reviewNote: z.string().nullable(),
});
export type Punch = z.infer<typeof punch>;

export interface Position extends Point {
  accuracyM?: number | null;
  mocked?: boolean;
}

export function judgePosition(site: Site, { lat, lng, accuracyM = null, mocked }: Position) {
  const distance = metresBetween(site, { lat, lng });
  const failed: [Doubt, boolean | undefined][] = [
    ['poorAccuracy', accuracyM === null || accuracyM > WORST_ACCURACY_M],
    ['tooFar', distance > site.radiusM],
    ['mocked', mocked],
  ];
  return {
    doubt: failed.find(([, isSo]) => isSo)?.[0] ?? null,
    lat,
    lng,
    // Upward, so that an accuracy that failed never reads as one that would pass.
    accuracyM: accuracyM && Math.ceil(accuracyM),
    distanceM: Math.round(distance),
  };
}

export const judgeScore = (score: number): Doubt | null =>
  score >= ACCEPT_SCORE ? null : score >= REVIEW_SCORE ? 'unsureFace' : 'otherFace';

const m = {
  in: msg('Đã vào ca', 'Clocked in'),
  out: msg('Đã ra ca', 'Clocked out'),
  tooFar: msg('Cách nơi làm việc {metres} m', '{metres} m from site'),
  poorAccuracy: msg(
    '{distance}. GPS chưa đủ chính xác (sai số phải trong {limit} m). Hãy bật vị trí chính xác, ra chỗ thoáng rồi thử lại.',
    '{distance}. GPS accuracy is too poor (it must be {limit} m or better). Turn on precise location, step outside and try again.',
  ),
  otherFace: msg(
    'Khuôn mặt không khớp với ảnh đã đăng ký. Hãy bỏ khẩu trang, mũ rồi thử lại.',
    'The face does not match the enrolled one. Take off any mask or hat and try again.',
  ),
  mocked: msg('Điện thoại báo vị trí này là giả lập.', 'The phone marked this position as simulated.'),
  unsureFace: msg('Khuôn mặt chưa khớp hẳn với ảnh đã đăng ký.', 'The face is not a sure match.'),
  matcherFailed: msg('Máy chủ chưa so được khuôn mặt.', 'The server could not compare the face.'),
  forgotten: msg(
    'Ca tự đóng vì sau 16 giờ vẫn chưa chấm ra.',
    'The shift was closed after 16 hours with no clock-out.',
  ),
};

export function punchMessage({ kind, doubt, distanceM }: Pick<Punch, 'kind' | 'doubt' | 'distanceM'>): Text {
  const distance = m.tooFar({ metres: numberText(distanceM ?? 0) });
  return match(doubt)
    .with(null, () => m[kind])
    .with('tooFar', () => distance)
    .with('poorAccuracy', () => m.poorAccuracy({ distance, limit: WORST_ACCURACY_M }))
    .with('noFace', () => noFaceFound)
    .with('otherFace', 'mocked', 'unsureFace', 'matcherFailed', 'forgotten', (plain) => m[plain])
    .exhaustive();
}
