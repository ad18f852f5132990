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

export interface Ports {
  clock: Clock;
  mail: MailSender;
}
