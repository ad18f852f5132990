import { sheetFiles } from '../adapters/spreadsheets/sheet-files';
import type { Clock, FaceMatcher, FileStore, Mail, MailSender, Ports } from '../src/ports';
import { SocketPush } from './socket-push';

const MAILS_KEPT = 1000;

/** Keeps mail instead of sending it, newest first. */
export class Mailbox implements MailSender {
  readonly mails: Mail[] = [];
  onMail?: (mail: Mail) => void;

  async send(mail: Mail) {
    this.onMail?.(mail);
    this.mails.unshift(mail);
    this.mails.splice(MAILS_KEPT);
  }

  codeFor(email: string): string | undefined {
    return this.mails.filter((mail) => mail.to === email).flatMap((mail) => mail.subject.match(/\b\d{6}\b/) ?? [])[0];
  }
}

/** Runs like a real clock from wherever it was last set. */
export class SettableClock implements Clock {
  private offset = 0;

  now = () => new Date(Date.now() + this.offset);

  set(instant: string): void {
    this.offset = Date.parse(instant) - Date.now();
  }

  advance(milliseconds: number): void {
    this.offset += milliseconds;
  }

  reset(): void {
    this.offset = 0;
  }
}

export class MemoryFiles implements FileStore {
  readonly stored = new Map<string, Uint8Array>();

  write = async (name: string, bytes: Uint8Array) => void this.stored.set(name, bytes);

  read = async (name: string) => this.stored.get(name) ?? Promise.reject(new Error(`No file is stored as ${name}`));

  remove = async (name: string) => void this.stored.delete(name);
}

/** Finds a face in any photo, and gives them all one score. By default that is in the band for review. */
export class FixedScoreFaces implements FaceMatcher {
  readonly colleaguesWanted = 0;

  constructor(public fixedScore = 0.7) {}

  describe = async () => Float32Array.of(1);

  score = () => this.fixedScore;
}

export const createStandIns = (files: FileStore = new MemoryFiles(), faces: FaceMatcher = new FixedScoreFaces()) =>
  ({
    clock: new SettableClock(),
    mail: new Mailbox(),
    files,
    faces,
    push: new SocketPush(),
    spreadsheets: sheetFiles,
  }) satisfies Ports;
