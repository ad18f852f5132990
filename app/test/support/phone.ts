import { Client } from '../../src/data/client';
import { memoryDevice } from './memory-device';

/** The app's real data layer on a device in memory. Set `network` to meddle with its requests. */
export class Phone {
  constructor(server) {
    const device = memoryDevice(server.address);
    this.server = server;
    this.requests = [];
    this.network = (_name, send) => send();
    this.device = {
      ...device,
      fetch: (url, init) => {
        const name = new URL(url).pathname.slice(1);
        return this.network(name, async () => {
          const response = await device.fetch(url, init);
          this.requests.push(name);
          return response;
        });
      },
    };
  }

  get entries() {
    return this.client.outbox.state.getState().entries;
  }

  /** Starts the app. A copy that was running is killed: nothing that it still had in hand reaches storage or network. */
  async launch() {
    this.kill();
    const life = (this.life = {});
    const whileAlive =
      (work) =>
      async (...args) => {
        if (this.life !== life) await new Promise(() => {});
        return work(...args);
      };
    const mortal = (store) =>
      Object.fromEntries(
        ['get', 'set', 'remove', 'keys', 'clear'].map((method) => [
          method,
          whileAlive((...args) => store[method](...args)),
        ]),
      );
    const { storage, secrets, fetch } = this.device;
    this.client = new Client({
      ...this.device,
      exclusively: memoryDevice().exclusively,
      fetch: whileAlive(fetch),
      secrets: mortal(secrets),
      storage: { settings: mortal(storage.settings), cache: mortal(storage.cache), outbox: mortal(storage.outbox) },
    });
    await this.client.start();
    return this;
  }

  kill() {
    this.life = undefined;
    this.client?.stop();
  }

  async signIn({ email }) {
    await this.client.session.requestCode(email);
    await this.client.session.signIn(email, this.server.mail.codeFor(email));
    await this.client.settled();
    return this;
  }

  async signOut() {
    await this.client.session.signOut();
    await this.client.settled();
  }

  async reconnect() {
    this.device.setOffline(false);
    await this.client.outbox.send();
  }
}
