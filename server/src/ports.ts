/** What the server needs from outside. Entry points hand these in: `adapters/` in production, stand-ins elsewhere. */

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface MailSender {
  send(mail: Mail): Promise<void>;
}

export interface Clock {
  now(): Date;
}

/** Keeps bytes under names such as `a/b/c`. They arrive encrypted. */
export interface FileStore {
  write(name: string, bytes: Uint8Array): Promise<void>;
  read(name: string): Promise<Uint8Array>;
  /** Succeeds when there is nothing to remove. */
  remove(name: string): Promise<void>;
}

export interface Ports {
  clock: Clock;
  mail: MailSender;
  files: FileStore;
}
