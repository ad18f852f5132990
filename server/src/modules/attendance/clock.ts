import { judgePosition, judgeScore, resultOf } from '@erp/domain/attendance/punches';
import { methodLabels, type Site } from '@erp/domain/attendance/sites';
import type { Input } from '@erp/domain/contract';
import { later, MINUTE, wallClock } from '@erp/domain/core/dates';
import { malformed, refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { latestOf } from '@erp/domain/reports/periods';
import type { Ctx } from '../../kernel/context';
import { newId } from '../../kernel/db/rows';
import type { Outside, Staged } from '../../kernel/handlers';
import { attachFiles, fileUsed } from '../files/attach';
import { closeOverdueShift, openShiftOf } from './close-forgotten';
import { readPhoto, scorerFor } from './match-face';
import { withMessage } from './read-punches';
import { recordPunch } from './record-punch';
import { saveShift } from './save-shift';
import { takeTurn } from './team';
import { ownSite } from './sites';
import type { PunchRow } from './tables';

const PHOTO_FRESH_FOR = 2 * MINUTE;

const m = {
  noSite: msg(
    'Bạn chưa có nơi làm việc. Hãy đề nghị quản trị viên gán nơi làm việc cho bạn.',
    'You have no work site. Ask your administrator to assign you one.',
  ),
  otherMethod: msg('{site} chỉ chấm công bằng: {method}.', '{site} takes punches by {method} only.'),
  alreadyIn: msg(
    'Bạn đã vào ca lúc {time}. Hãy chấm ra trước.',
    'You are already clocked in, since {time}. Clock out first.',
  ),
  notIn: msg('Bạn chưa vào ca. Hãy chấm vào trước.', 'You are not clocked in. Clock in first.'),
  needsPosition: msg('Chấm công bằng GPS cần vĩ độ và kinh độ', 'A GPS punch needs a latitude and a longitude'),
  needsPhoto: msg('Chấm công bằng khuôn mặt cần một ảnh', 'A face punch needs a photo'),
  stalePhoto: msg(
    'Ảnh này đã quá hai phút. Hãy chụp ảnh mới.',
    'This photo is more than two minutes old. Take a new one.',
  ),
};

type Clocking = Input<'attendance/clock'>;
type Verdict = Pick<PunchRow, 'doubt'> & Partial<PunchRow>;

async function admit(ctx: Ctx, { kind, method }: Clocking) {
  const [site, open, last] = await Promise.all([
    ownSite(ctx),
    openShiftOf(ctx, ctx.user.id),
    ctx.db
      .selectFrom('attendance')
      .select('at')
      .where('userId', '=', ctx.user.id)
      .orderBy('at', 'desc')
      .limit(1)
      .executeTakeFirst(),
  ]);
  const running = open?.isRunning ? open : undefined;
  if (!site) throw refused('no_site', m.noSite);
  if (site.method !== 'either' && site.method !== method)
    throw refused('wrong_method', m.otherMethod({ site: site.name, method: methodLabels[site.method] }));
  if (kind === 'in' && running)
    throw refused('already_in', m.alreadyIn(wallClock(running.startedAt, ctx.company.timeZone)));
  if (kind === 'out' && !running) throw refused('not_in', m.notIn);
  // A punch that waited for its turn may have read the clock before the one that it follows did.
  return {
    site,
    running,
    isForgotten: open && !running,
    at: latestOf(ctx.now, running?.startedAt ?? '', last?.at ?? ''),
  };
}

function judgeGps(site: Site, { lat, lng, accuracyM, mocked }: Clocking): Verdict {
  if (typeof lat !== 'number' || typeof lng !== 'number') throw malformed('lat', m.needsPosition);
  return judgePosition(site, { lat, lng, accuracyM, mocked });
}

async function judgeFace(outside: Outside, input: Clocking): Promise<Verdict> {
  // Checked again in the transaction. This spares the matcher a punch that would be refused anyway.
  await outside.look((ctx) => admit(ctx, input));
  const scoreOf = await scorerFor(outside, outside.user.id);
  if (!input.photoId) throw malformed('photoId', m.needsPhoto);
  const photo = await readPhoto(outside, input.photoId, 'photoId');
  if (photo.refId) throw fileUsed('photoId');
  if (later(photo.createdAt, PHOTO_FRESH_FOR) < outside.now)
    throw refused('stale_photo', m.stalePhoto, { field: 'photoId' });

  try {
    const score = await scoreOf(photo.bytes);
    return score === undefined ? { doubt: 'noFace' } : { doubt: judgeScore(score), score };
  } catch {
    return { doubt: 'matcherFailed' };
  }
}

async function punch(ctx: Ctx, input: Clocking, faceVerdict?: Verdict) {
  const { kind, method, photoId } = input;
  const [id, userId] = [newId(), ctx.user.id];
  const [, { site, running, isForgotten, at }] = await Promise.all([takeTurn(ctx, userId), admit(ctx, input)]);
  if (isForgotten) await closeOverdueShift(ctx, userId);
  const verdict = faceVerdict ?? judgeGps(site, input);
  if (faceVerdict && photoId)
    await attachFiles(ctx, { refType: 'attendance', refId: id }, [photoId], { field: 'photoId' });

  const shift = {
    id: running?.id ?? newId(),
    userId,
    startedAt: running?.startedAt ?? at,
    endedAt: running ? at : null,
  };
  const counts = resultOf(verdict.doubt) !== 'rejected';
  if (counts) await saveShift(ctx, shift);
  return withMessage(
    ctx,
    await recordPunch(ctx, { ...verdict, id, userId, kind, method, at, shiftId: counts ? shift.id : null }),
  );
}

export const clock: Staged<'attendance/clock'> = {
  shortcut: ({ method }) => (method === 'gps' ? punch : undefined),
  async prepare(outside, input) {
    const verdict = await judgeFace(outside, input);
    return (ctx) => punch(ctx, input, verdict);
  },
};
