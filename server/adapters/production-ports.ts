import type { Services } from '../src/kernel/context';
import type { Ports } from '../src/ports';
import type { ProductionSettings } from '../src/settings';
import { diskFiles } from './disk-files';
import { humanFaces } from './faces/human-faces';
import { pushSender } from './push/push-sender';
import { smtpMail } from './smtp-mail';
import { sheetThread } from './spreadsheets/sheet-thread';

export function productionPorts(settings: ProductionSettings, report: Services['report']): Ports {
  return {
    clock: { now: () => new Date() },
    mail: smtpMail(settings.SMTP_URL, settings.MAIL_FROM),
    files: diskFiles(settings.FILES_DIR),
    push: pushSender(settings),
    // The build puts the workers beside this code.
    spreadsheets: sheetThread(new URL('sheet-worker.js', import.meta.url)),
    faces: humanFaces(new URL('face-worker.js', import.meta.url), (error) =>
      report(error, { operation: 'face matcher' }),
    ),
  };
}
