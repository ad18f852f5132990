import { dayKindOf } from '@erp/domain/calendar/work-calendar';
import { weekday } from '@erp/domain/core/dates';
import type { Person } from '../people';
import { drawnPortrait } from '../pictures';
import { FixedScoreFaces } from '../stand-ins';
import type { Demo } from './demo';

const ROASTERY = { lat: 12.6667, lng: 108.05 };
/** More would slow the first start for little to see. */
const DAYS_OF_HISTORY = 30;

export async function addSites({ staff }: Demo): Promise<void> {
  const { administrator } = staff;
  const roastery = await administrator.call('sites/save', {
    name: 'Nhà máy Buôn Ma Thuột',
    ...ROASTERY,
    radiusM: 200,
    method: 'either',
  });
  await administrator.call('sites/save', {
    name: 'Trạm thu mua Cư M’gar',
    lat: 12.8156,
    lng: 108.0767,
    radiusM: 300,
    method: 'gps',
  });
  for (const { id } of Object.values(staff)) await administrator.call('users/save', { id, siteId: roastery.id });
}

async function punch(demo: Demo, person: Person, kind: 'in' | 'out', hour: string) {
  const { random } = demo;
  demo.at(`${hour}:${random.between(10, 40)}`);
  const lat = ROASTERY.lat + random.between(-80, 80) / 1e5;
  await person.call('attendance/clock', { kind, method: 'gps', ...ROASTERY, lat, accuracyM: random.between(8, 35) });
}

/** The real matcher would rightly not take a drawing for a face. */
async function punchByFace(demo: Demo) {
  const { administrator, storekeeper } = demo.staff;
  if (!(demo.server.faces instanceof FixedScoreFaces)) return punch(demo, storekeeper, 'in', '07');
  const photoBy = async (person: Person, wall: string, shirt: string) =>
    (await person.upload('face.jpg', await drawnPortrait(wall, shirt))).id;
  demo.at('07:25');
  const photoIds = await Promise.all(
    ['#dfe6ee', '#e6e2d8', '#dde8df'].map((wall) => photoBy(administrator, wall, '#2f5d9b')),
  );
  await administrator.call('users/enrollFace', { userId: storekeeper.id, photoIds, consent: true });
  await storekeeper.call('attendance/clock', {
    kind: 'in',
    method: 'face',
    photoId: await photoBy(storekeeper, '#8f9489', '#c96f2d'),
  });
}

/** The employee is left to clock in today, by whoever tries the demo. */
export async function punchInAndOut(demo: Demo): Promise<void> {
  const { staff, date, daysAgo } = demo;
  const { administrator, executive, ...workers } = staff;
  if (daysAgo > DAYS_OF_HISTORY) return;
  if (daysAgo > 0 && dayKindOf(await administrator.call('calendar/get'), date) !== 'working') return;

  demo.at('07:00');
  const { rows: absent } = await executive.call('attendance/listPresence', { presence: 'absent' });
  for (const person of Object.values(workers).filter(({ id }) => absent.some((row) => row.id === id))) {
    if (daysAgo === 0 && person === staff.employee) continue;
    await (daysAgo === 0 && person === staff.storekeeper ? punchByFace(demo) : punch(demo, person, 'in', '07'));
    const forgets = daysAgo === 2 && person === staff.employee;
    if (daysAgo > 0 && !forgets) await punch(demo, person, 'out', weekday(date) === 6 ? '11' : '16');
  }
}
