import type { Clock, Mail, MailSender, Ports } from '../src/ports';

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

export const createStandIns = () =>
  ({
    clock: new SettableClock(),
    mail: new Mailbox(),
  }) satisfies Ports;

export type StandIns = ReturnType<typeof createStandIns>;
