import { worksIn } from '@erp/domain/core/access';
import { DAY, later } from '@erp/domain/core/dates';
import { notAllowed } from '@erp/domain/core/refusal';
import type { Ctx } from '../../kernel/context';
import { anyOf } from '../../kernel/db/rows';
import type { UseCase } from '../../kernel/handlers';
import type { Job } from '../../kernel/jobs';
import { eraseFiles } from '../files/erase';
import { getUser } from '../identity/read-users';
import { takeTurn } from './team';

const PUNCH_PHOTOS_KEPT_FOR = 90 * DAY;

async function eraseFaceData(ctx: Ctx, userId: string) {
  await takeTurn(ctx, userId);
  await Promise.all([
    ctx.db.deleteFrom('faceEnrolments').where('userId', '=', userId).execute(),
    eraseFiles(ctx, (eb) => eb.and({ refType: 'user', refId: userId })),
    eraseFiles(ctx, (eb) => eb.and({ refType: 'attendance', ownerId: userId })),
  ]);
}

export const withdrawConsent: UseCase<'users/eraseFace'> = async (ctx, { userId }) => {
  if (userId !== ctx.user.id && !ctx.may(worksIn('admin'))) throw notAllowed();
  await getUser(ctx, { id: userId });
  await eraseFaceData(ctx, userId);
  return {};
};

/** Faces and positions go. Hours stay, since payroll must be able to show them. */
export async function eraseLeavers(ctx: Ctx, userIds: string[]): Promise<void> {
  for (const userId of userIds.toSorted()) await eraseFaceData(ctx, userId);
  await Promise.all([
    // Among these are the photos of punches that were refused.
    eraseFiles(ctx, (eb) => eb('refType', 'is', null).and('ownerId', '=', anyOf(userIds))),
    ctx.db
      .updateTable('attendance')
      .set({ lat: null, lng: null })
      .where('userId', '=', anyOf(userIds))
      .where('lat', 'is not', null)
      .execute(),
  ]);
}

export const eraseOldPunchPhotos: Job = {
  name: 'erase old punch photos',
  everyMinutes: 60,
  run: (ctx) =>
    eraseFiles(ctx, (eb) =>
      eb('refType', '=', 'attendance').and('createdAt', '<', later(ctx.now, -PUNCH_PHOTOS_KEPT_FOR)),
    ),
};
