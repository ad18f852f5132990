import { gzip } from 'node:zlib';
import type { onSendHookHandler } from 'fastify';

/** A page of a list is smaller than this, and is sent sooner than it could be compressed. */
const WORTH_COMPRESSING = 32 * 1024;

export const compressLargeAnswers: onSendHookHandler = (request, reply, payload, done) => {
  if (
    typeof payload !== 'string' ||
    payload.length < WORTH_COMPRESSING ||
    !request.headers['accept-encoding']?.includes('gzip')
  )
    return done(null, payload);
  reply.headers({ 'content-encoding': 'gzip', vary: 'accept-encoding' });
  gzip(payload, (error, compressed) => (error ? done(error) : done(null, compressed)));
};
