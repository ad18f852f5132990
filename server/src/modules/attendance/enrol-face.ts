import { worksIn } from '@erp/domain/core/access';
import { unique } from '@erp/domain/core/collections';
import { found, refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { userLabel } from '@erp/domain/identity/entities';
import type { Staged, UseCase } from '../../kernel/handlers';
import { attachFiles, fileIdsOf } from '../files/attach';
import { eraseFiles } from '../files/erase';
import { getUser } from '../identity/read-users';
import { matcherUnavailable, readPhoto, sealTemplate } from './match-face';
import { requireViewer, takeTurn } from './team';

const field = 'photoIds';

const m = {
  noFace: msg(
    'Không thấy khuôn mặt trong ảnh {number}. Hãy thay ảnh đó.',
    'No face was found in photo {number}. Replace it.',
  ),
  hasLeft: msg(
    'Người này đã nghỉ việc nên không đăng ký khuôn mặt được.',
    'This person has left, so their face cannot be enrolled.',
  ),
};

export const enrolFace: Staged<'users/enrollFace'> = {
  async prepare(outside, { userId, photoIds }) {
    const templates: Buffer[] = [];
    for (const id of unique(photoIds)) {
      const { bytes } = await readPhoto(outside, id, field);
      const face = await outside.ports.faces.describe(bytes).catch(matcherUnavailable);
      if (!face) throw refused('no_face', m.noFace({ number: photoIds.indexOf(id) + 1 }), { field });
      templates.push(sealTemplate(outside, userId, face));
    }

    return async (ctx) => {
      await takeTurn(ctx, userId);
      const user = found(
        await ctx.db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst(),
        userLabel,
      );
      if (!user.active) throw refused('has_left', m.hasLeft);

      const enrolment = { templates, consentAt: ctx.now, recordedBy: ctx.user.id };
      await ctx.db
        .insertInto('faceEnrolments')
        .values({ userId, ...enrolment })
        .onConflict((conflict) => conflict.constraint('face_enrolments_pkey').doUpdateSet(enrolment))
        .execute();
      await eraseFiles(ctx, (eb) => eb('refId', '=', userId).and('id', 'not in', photoIds));
      await attachFiles(ctx, { refType: 'user', refId: userId }, photoIds, { field });
      return { ...user, faceRefPhotoId: photoIds[0] ?? null };
    };
  },
};

export const getEnrolment: UseCase<'face/get'> = async (ctx, { id }) => {
  if (!ctx.may(worksIn('admin'))) await requireViewer(ctx, id);
  await getUser(ctx, { id });
  const enrolment = await ctx.db
    .selectFrom('faceEnrolments')
    .innerJoin('users', 'users.id', 'recordedBy')
    .select(['consentAt', 'users.fullName as recordedByName', fileIdsOf('faceEnrolments.userId').as('photoIds')])
    .where('userId', '=', id)
    .executeTakeFirst();
  return { enrolment: enrolment ?? null };
};
