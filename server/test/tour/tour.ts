import { randomUUID } from 'node:crypto';
import { operationOf } from '@erp/domain/contract';
import { dateIn, monthOf } from '@erp/domain/core/dates';
import { CallFailed, Person } from '../../dev/people';
import { tourAdmin, tourSetup } from './admin';
import { tourAttendance } from './attendance';
import { tourFinance } from './finance';
import { tourImports } from './imports';
import { tourInventory } from './inventory';
import { tourProduction } from './production';
import { tourRequests } from './requests';
import { tourSales } from './sales';

/** They run before a person has a company, or end their sign-in, and have tests of their own. */
export const outsideTheTour = ['auth/otp/request', 'auth/otp/verify', 'auth/refresh', 'auth/signout', 'company/create'];

const parts = [
  tourSetup,
  tourInventory,
  tourProduction,
  tourSales,
  tourRequests,
  tourAttendance,
  tourFinance,
  tourImports,
  tourAdmin,
];

/** Sends a step of a tour again, as its own person unless another is given. */
export function resend({ name, input, upload, person }, as = person) {
  const post = Person.prototype.post.bind(as);
  return upload ? post(`${name}?${new URLSearchParams(input)}`, upload.bytes, upload.headers) : post(name, input);
}

/**
 * Takes a new company through every operation of the contract with valid input, and answers with each call made.
 * `vary(field, usual, other)` plants a hideable field's value: `other` when the field is among `changed`.
 * Given an `administrator`, it tours their company instead.
 */
export async function takeTour(server, changed = [], administrator = undefined) {
  const steps = [];
  const planted = [];

  function recording(person) {
    person.post = async (path, payload = {}, headers) => {
      const [name, query] = path.split('?');
      const { kind, uploadLimit } = operationOf(name);
      const given = uploadLimit ? Object.fromEntries(new URLSearchParams(query)) : payload;
      const step = {
        person,
        name,
        input: kind === 'command' ? { clientId: randomUUID(), ...given } : given,
        upload: uploadLimit && { bytes: payload, headers },
      };
      const reply = await resend(step);
      steps.push({ ...step, status: reply.statusCode });
      return reply;
    };
    return person;
  }

  const newEmail = () => `${randomUUID()}@test.example`;
  const founding = { name: 'Ban Mai', warehouseName: 'Kho Ban Mai', fullName: 'Tuấn Ban Mai' };
  const admin = recording(administrator ?? (await (await Person.signIn(server, newEmail())).found(founding)));
  const { company } = await admin.call('me/get');
  const today = dateIn(company.createdAt, company.timeZone);

  const tour = {
    admin,
    company,
    today,
    month: monthOf(today),
    hire: async (role, details = {}) =>
      recording(await admin.hire(role, { email: newEmail(), fullName: 'Lan Ban Mai', ...details })),
    vary(fields, usual, other) {
      const names = [fields].flat();
      planted.push(...names.map((field) => ({ field, value: usual })));
      return names.some((field) => changed.includes(field)) ? other : usual;
    },
    /** Free text that says which field it is in. */
    text: (field) => tour.vary(field, `planted in ${field}`, `changed in ${field}`),
    /** Queries and downloads, by name, each with its input. */
    async read(calls, person = admin) {
      for (const [name, input] of Object.entries(calls)) {
        const reply = await person.post(name, input);
        if (reply.statusCode !== 200) throw new CallFailed(reply.statusCode, reply.json(), name);
      }
    },
    async refused(name, input, person = admin) {
      const { statusCode, body } = await person.post(name, input);
      if (statusCode !== 409) throw new Error(`${name} should have been refused, but answered ${statusCode} ${body}`);
    },
  };
  for (const part of parts) await part(tour);
  return { ...tour, steps, planted };
}
