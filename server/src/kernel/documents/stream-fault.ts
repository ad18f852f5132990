import { Readable } from 'node:stream';
import { refusalOf } from '../failures';
import type { FileReply } from '../handlers';

/** A streamed file can fail after its request has been answered. */
export function onStreamFault({ body }: FileReply, report: (error: Error) => void): void {
  if (!(body instanceof Readable)) return;
  body.once('error', (error) => {
    if (!refusalOf(error)) report(error);
  });
}
