import type { OperationName, Output } from '@erp/domain/contract';
import { msg, type Language } from '@erp/domain/core/text';
import { createStore } from 'zustand/vanilla';
import { readJson, type ClientDevice } from './client-device';
import { ApiError, Transport, type Sending } from './transport';

export type Me = Output<'me/get'>;
type Tokens = Output<'auth/refresh'>;

interface Saved {
  language: Language;
  serverAddress: string;
  /** Kept so that the app opens signed in without a network. */
  me?: Me;
  /** The person has signed out here, and the server is yet to be told. */
  isSignOutOwed?: boolean;
}

const SAVED = 'session';
const REFRESH_TOKEN = 'refreshToken';

const signInAgain = msg('Hãy đăng nhập lại.', 'Sign in again.');

const isUnauthorized = (error: unknown) => error instanceof ApiError && error.status === 401;

/** Who is signed in on this device, and their tokens. */
export class Session {
  readonly state;
  readonly transport: Transport;
  private access?: Tokens;

  constructor(private readonly device: ClientDevice) {
    const { server, language } = device;
    this.state = createStore<Saved>(() => ({
      language,
      serverAddress: 'fixedAddress' in server ? server.fixedAddress : server.suggestedAddress,
    }));
    this.transport = new Transport(device, this.state.getState);
  }

  get me(): Me | undefined {
    return this.state.getState().me;
  }

  async load(): Promise<void> {
    this.state.setState({ me: undefined, ...(await readJson<Saved>(this.device.storage.settings, SAVED)) });
  }

  async update(changes: Partial<Saved>): Promise<void> {
    const saved = JSON.stringify({ ...this.state.getState(), ...changes });
    if (saved === JSON.stringify(this.state.getState())) return;
    this.state.setState(changes);
    await this.device.storage.settings.set(SAVED, saved);
    this.device.tabs?.tell('session');
  }

  /** One server's token must never be shown to another. */
  async moveTo(serverAddress: string): Promise<void> {
    if (serverAddress === this.state.getState().serverAddress) return;
    this.access = undefined;
    await this.device.secrets?.remove(REFRESH_TOKEN);
    await this.update({ serverAddress, isSignOutOwed: false });
  }

  async requestCode(email: string): Promise<void> {
    await this.transport.post('auth/otp/request', { email });
  }

  async signIn(email: string, code: string): Promise<void> {
    await this.settleSignOut();
    // If only the last step failed before, the code is spent but its tokens are here.
    if (this.access?.email !== email) {
      const input = { email, code, cookie: !this.device.secrets, deviceName: this.device.name };
      await this.device.exclusively('tokens', async () =>
        this.keep(await this.transport.post('auth/otp/verify', input)),
      );
    }
    await this.update({ me: (await this.transport.post('me/get', {}, { token: this.access?.accessToken })) as Me });
  }

  async signOut(): Promise<void> {
    this.access = undefined;
    await this.update({ me: undefined, isSignOutOwed: true });
    this.settleSignOut().catch(() => {});
  }

  settleSignOut(): Promise<void> {
    return this.device.exclusively('tokens', async () => {
      if (!this.state.getState().isSignOutOwed) return;
      try {
        await this.transport.post('auth/signout', {}, { token: (await this.renew()).accessToken });
      } catch (error) {
        if (!isUnauthorized(error)) throw error;
      } finally {
        this.access = undefined;
      }
      await this.device.secrets?.remove(REFRESH_TOKEN);
      await this.update({ isSignOutOwed: false });
    });
  }

  /** A token of that person and nobody else. All who wait on the same `stale` one share a single refresh. */
  async tokenOf(email: string | undefined, stale?: string): Promise<string> {
    const held = () =>
      this.access?.email === email && this.access?.accessToken !== stale ? this.access?.accessToken : undefined;
    const signedOut = () =>
      new ApiError(401, { code: 'not_signed_in', message: signInAgain[this.state.getState().language] });
    const isSignedIn = () => email !== undefined && email === this.me?.email;
    const renewed = async () => {
      if (!isSignedIn()) throw signedOut();
      try {
        const token = held() ?? ((await this.renew()).email === email && this.access?.accessToken);
        if (token) return token;
        // Another tab has signed in as someone else.
        await this.load();
      } catch (error) {
        if (!isUnauthorized(error)) throw error;
        this.access = undefined;
        if (isSignedIn()) await this.update({ me: undefined });
      }
      throw signedOut();
    };
    return (isSignedIn() && held()) || this.device.exclusively('tokens', renewed);
  }

  async post(name: OperationName, input: object, sending: Sending = {}, email = this.me?.email): Promise<unknown> {
    const token = await this.tokenOf(email);
    try {
      return await this.transport.post(name, input, { ...sending, token });
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      return this.transport.post(name, input, { ...sending, token: await this.tokenOf(email, token) });
    }
  }

  private async renew(): Promise<Tokens> {
    return this.keep(
      await this.transport.post('auth/refresh', { refreshToken: await this.device.secrets?.get(REFRESH_TOKEN) }),
    );
  }

  /** Stores the new refresh token before its access token is used, since that use retires the old one. */
  private async keep(reply: unknown): Promise<Tokens> {
    const tokens = reply as Tokens;
    if (tokens.refreshToken) await this.device.secrets?.set(REFRESH_TOKEN, tokens.refreshToken);
    return (this.access = tokens);
  }
}
