import type { Ports } from '../src/ports';
import type { ProductionSettings } from '../src/settings';
import { diskFiles } from './disk-files';
import { pushSender } from './push/push-sender';
import { smtpMail } from './smtp-mail';

export function productionPorts(settings: ProductionSettings): Ports {
  return {
    clock: { now: () => new Date() },
    mail: smtpMail(settings.SMTP_URL, settings.MAIL_FROM),
    files: diskFiles(settings.FILES_DIR),
    push: pushSender(settings),
  };
}
