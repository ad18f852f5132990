import { createTransport } from 'nodemailer';
import type { MailSender } from '../src/ports';

/** Someone is waiting at the sign-in screen, so a silent mail server must fail in seconds and not minutes. */
const TIMEOUT_MS = 10_000;

export function smtpMail(url: string, from: string): MailSender {
  const address = new URL(url);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!address.searchParams.has(option)) address.searchParams.set(option, String(TIMEOUT_MS));
  }
  const transport = createTransport(address.href);
  return { send: async (mail) => void (await transport.sendMail({ from, ...mail })) };
}
