import { drawnPortrait } from '../../dev/pictures';

const SITE = { lat: 12.6667, lng: 108.05 };
const METRES_A_DEGREE = 111_195.08;

export const portrait = await drawnPortrait('white', 'navy');

export const gps = (person, kind, metres = 10, more = {}) =>
  person.call('attendance/clock', {
    kind,
    method: 'gps',
    ...SITE,
    lat: SITE.lat + metres / METRES_A_DEGREE,
    accuracyM: 20,
    ...more,
  });

export const photoBy = async (person, bytes = portrait) => (await person.upload('face.jpg', bytes)).id;

export const selfie = async (person, kind, bytes = portrait) =>
  person.call('attendance/clock', { kind, method: 'face', photoId: await photoBy(person, bytes) });

export const inbox = async (person) => (await person.call('notifications/list')).rows;

/** A company with one site of 200 m, where a worker reports to a foreman. */
export async function factory(server, method = 'either') {
  const { admin, hire } = await server.company();
  const { id: siteId } = await admin.call('sites/save', { name: 'Nhà máy', ...SITE, radiusM: 200, method });
  const manager = await hire('foreman', { siteId });
  const worker = await hire('employee', { siteId, managerId: manager.id, fullName: 'Khoa' });
  const enrol = async (person = worker, pictures = [portrait]) =>
    admin.call('users/enrollFace', {
      userId: person.id,
      photoIds: await Promise.all(pictures.map((picture) => photoBy(admin, picture))),
      consent: true,
    });
  return { admin, hire, siteId, manager, worker, enrol };
}
