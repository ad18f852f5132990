import { randomUUID } from 'node:crypto';
import type { Driver } from './driver';

export const newEmail = () => `${randomUUID().slice(0, 8)}@test.example`;

/** The server behind a scenario, reached over HTTP alone so that every test runner can use it. */
export class World {
  address: string;

  constructor(address: string) {
    this.address = address;
  }

  async post(path, input = {}, token = '') {
    const response = await fetch(`${this.address}/${path}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
      body: JSON.stringify(input),
    });
    const body = JSON.parse(await response.text());
    if (!response.ok) throw new Error(`${path}: ${body.message}`);
    return body;
  }

  async codeFor(email) {
    return (await (await fetch(`${this.address}/dev/code?email=${email}`)).json()).code;
  }

  /** Someone who acts through the API. */
  async person(email) {
    await this.post('auth/otp/request', { email });
    const { accessToken } = await this.post('auth/otp/verify', { email, code: await this.codeFor(email) });
    return { email, accessToken, call: (name, input = {}) => this.post(name, input, accessToken) };
  }

  /** A new company, to set a scenario's starting state in. */
  async company() {
    const admin = await this.person(newEmail());
    await admin.call('company/create', { name: 'Ban Mai', warehouseName: 'Main warehouse', fullName: 'Tuấn' });

    /** `role` is a standard role's name, or the input of `roles/save`. */
    const hire = async (role, details = {}) => {
      const { id: roleId } =
        typeof role === 'string'
          ? (await admin.call('roles/list')).rows.find(({ name }) => name === role)
          : await admin.call('roles/save', { name: 'Clerk', rank: 20, modules: [], ...role });
      const user = await admin.call('users/save', { email: newEmail(), fullName: 'Lan', roleId, ...details });
      return { ...user, ...(await this.person(user.email)) };
    };

    const stock = async (draft, qty) => {
      const item = await admin.call('items/save', { sku: 'CF-1', name: 'Coffee', unit: 'kg', ...draft });
      await admin.call('stock/move', { type: 'receipt', itemId: item.id, qty: String(qty) });
      return item;
    };

    return { admin, hire, stock };
  }

  /** Signs in on the app's own screens. */
  async signIn(app: Driver, { email }) {
    await app.type('Work e-mail', email);
    await app.tap('Send code');
    await app.see('Check your e-mail');
    await app.type('Code', await this.codeFor(email));
    await app.tap('Sign in');
  }
}
