import { faceNotEnrolled, noFaceFound } from '@erp/domain/attendance/punches';
import { worksIn } from '@erp/domain/core/access';
import { notAllowed, Refusal, refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { notAPhoto } from '@erp/domain/files/entities';
import type { Outside, Staged } from '../../kernel/handlers';
import type { FaceTemplate } from '../../ports';
import { readUpload } from '../files/read-file';
import { seal, unseal } from '../files/sealing';

const KEY = 'face templates';

const unavailable = msg(
  'Hiện chưa so được khuôn mặt. Hãy thử lại sau ít phút.',
  'Faces cannot be compared just now. Try again in a few minutes.',
);

export function matcherUnavailable(): never {
  throw new Refusal(503, 'matcher_unavailable', unavailable);
}

export const sealTemplate = ({ keys }: Outside, userId: string, template: FaceTemplate) =>
  seal(keys.for(KEY), userId, new Uint8Array(template.slice().buffer));

const openTemplates = ({ keys }: Outside, { userId, templates }: { userId: string; templates: Buffer[] }) =>
  templates.map((sealed) => new Float32Array(new Uint8Array(unseal(keys.for(KEY), userId, sealed)).buffer));

export async function readPhoto(outside: Outside, id: string, field: string) {
  const file = await readUpload(outside, id);
  if (!file.isPhoto) throw refused('not_an_image', notAPhoto, { field });
  return file;
}

/** Refuses someone who is not enrolled. The function that it gives scores a photo, or answers undefined for no face. */
export async function scorerFor(outside: Outside, userId: string) {
  const { faces } = outside.ports;
  const [own, colleagues] = await outside.look((ctx) => {
    const enrolments = ctx.db.selectFrom('faceEnrolments').select(['userId', 'templates']);
    return Promise.all([
      enrolments.where('userId', '=', userId).executeTakeFirst(),
      enrolments.where('userId', '<>', userId).orderBy('userId').limit(faces.colleaguesWanted).execute(),
    ]);
  });
  if (!own) throw refused('face_not_enrolled', faceNotEnrolled);

  return async (photo: Uint8Array) => {
    const face = await faces.describe(photo);
    return (
      face &&
      faces.score(
        face,
        openTemplates(outside, own),
        colleagues.map((each) => openTemplates(outside, each)),
      )
    );
  };
}

export const matchFace: Staged<'face/match'> = {
  async prepare(outside, { photoId, userId }) {
    if (userId !== outside.user.id && !outside.may(worksIn('admin'))) throw notAllowed();
    const scoreOf = await scorerFor(outside, userId);
    const score = await scoreOf((await readPhoto(outside, photoId, 'photoId')).bytes).catch(matcherUnavailable);
    if (score === undefined) throw refused('no_face', noFaceFound, { field: 'photoId' });
    return async () => ({ score });
  },
};
