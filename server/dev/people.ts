import type { Input, OperationName, Output } from '@erp/domain/contract';
import type { Language } from '@erp/domain/core/text';
import type { Failure } from '@erp/domain/core/wire';
import { standardRoles, type StandardRole } from '@erp/domain/setup/standard-roles';
import type { Server } from '../src/create-server';
import { startSession } from '../src/modules/identity/sessions';

export class CallFailed extends Error {
  constructor(
    readonly status: number,
    readonly failure: Failure,
    operation: string,
  ) {
    super(`${operation} answered ${status} ${failure.code}: ${failure.message}`);
  }
}

/** Someone signed in, who calls the API without a network. The demo and the tests act through these. */
export class Person {
  id = '';
  roleId = '';
  language: Language = 'en';

  private constructor(
    private readonly server: Server,
    readonly email: string,
    readonly sessionId: string,
  ) {}

  static async signIn(server: Server, email: string): Promise<Person> {
    const { accessToken } = await startSession(server.services, email);
    return new Person(server, email, await server.services.tokens.sessionOf(accessToken)).identify();
  }

  /** Made for each call, since the clock may have jumped by months. */
  token(): Promise<string> {
    return this.server.services.tokens.issue({ sid: this.sessionId, gen: 0, email: this.email });
  }

  /** The raw reply, for downloads, uploads and failures. */
  async post(path: string, payload: object | string = {}, headers: Record<string, string> = {}) {
    const allHeaders = { authorization: `Bearer ${await this.token()}`, 'accept-language': this.language, ...headers };
    return this.server.http.inject({ method: 'POST', url: `/${path}`, headers: allHeaders, payload });
  }

  async call<Name extends OperationName>(
    name: Name,
    input?: Input<Name> & { clientId?: string },
  ): Promise<Output<Name>> {
    const reply = await this.post(name, input);
    if (reply.statusCode !== 200) throw new CallFailed(reply.statusCode, reply.json(), name);
    return reply.json();
  }

  async upload(name: string, bytes: Buffer, contentType = 'application/octet-stream'): Promise<Output<'files/upload'>> {
    const reply = await this.post(`files/upload?name=${encodeURIComponent(name)}`, bytes, {
      'content-type': contentType,
    });
    if (reply.statusCode !== 200) throw new CallFailed(reply.statusCode, reply.json(), 'files/upload');
    return reply.json();
  }

  async found(input: Input<'company/create'>): Promise<Person> {
    await this.call('company/create', input);
    return this.identify();
  }

  /** Adds a colleague with a standard role, or the role of that id, and signs them in. */
  async hire(role: StandardRole | { id: string }, details: Input<'users/save'> & { email: string }): Promise<Person> {
    const named = async (name: string) => (await this.call('roles/list')).rows.find((each) => each.name === name);
    const roleId = (typeof role === 'string' ? await named(standardRoles[role].name.en) : role)?.id;
    await this.call('users/save', { roleId, ...details });
    return Person.signIn(this.server, details.email);
  }

  private async identify(): Promise<Person> {
    const { user } = await this.call('me/get');
    return Object.assign(this, { id: user?.id ?? '', roleId: user?.roleId ?? '' });
  }
}
