import { keysOf } from '@erp/domain/core/collections';
import { addDays, dateIn, daysBetween, instantAt, monthOf, weekday } from '@erp/domain/core/dates';
import { Person } from '../people';
import { Random } from '../random';
import type { StandInServer } from '../stand-in-server';
import { cast } from './cast';
import type { Demo } from './demo';
import { parts } from './parts';

const ZONE = 'Asia/Ho_Chi_Minh';

async function hireStaff(server: StandInServer): Promise<Demo['staff']> {
  const { email, fullName } = cast.administrator;
  const administrator = await Person.signIn(server, email);
  administrator.language = 'vi';
  await administrator.found({ name: 'Công ty TNHH Cà phê Ban Mai', warehouseName: 'Kho Buôn Ma Thuột', fullName });
  await administrator.call('company/save', {
    taxCode: '6001234562',
    address: 'Lô B7, Cụm công nghiệp Tân An, Buôn Ma Thuột, Đắk Lắk',
  });

  const staff = { administrator } as Demo['staff'];
  const managers = {
    storekeeper: 'warehouseManager',
    salesRep: 'salesHead',
    secondRep: 'salesHead',
    accountant: 'chiefAccountant',
    employee: 'foreman',
  } as const;
  for (const key of keysOf(cast).filter((each) => each !== 'administrator')) {
    const { role, ...details } = cast[key];
    const manager = key === 'executive' ? undefined : staff[managers[key as keyof typeof managers] ?? 'executive'];
    staff[key] = await administrator.hire(role, { ...details, managerId: manager?.id });
  }
  return staff;
}

export async function seedDemo(server: StandInServer): Promise<void> {
  const today = dateIn(new Date().toISOString(), ZONE);
  const firstDay = monthOf(today, -6).from;
  server.clock.set(instantAt(firstDay, '06:00', ZONE));

  const demo: Demo = {
    server,
    staff: await hireStaff(server),
    random: new Random(2027),
    date: firstDay,
    daysAgo: daysBetween(firstDay, today),
    at(time) {
      const instant = instantAt(demo.date, time, ZONE);
      if (instant < new Date().toISOString()) server.clock.set(instant);
      else server.clock.reset();
    },
    items: new Map(),
    customers: [],
    suppliers: new Map(),
  };

  for (const part of parts) await part.setUp?.(demo);
  for (; demo.daysAgo >= 0; demo.daysAgo -= 1, demo.date = addDays(demo.date, 1)) {
    if (weekday(demo.date) === 7 && demo.daysAgo > 0) continue;
    for (const part of parts) await part.workDay?.(demo);
    // Nobody leaves half a year of notifications unread.
    if (demo.daysAgo === 3 || demo.daysAgo === 4)
      await Promise.all(Object.values(demo.staff).map((person) => person.call('notifications/markRead')));
  }
  server.clock.reset();
}
