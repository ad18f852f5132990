import { operationNames, operationOf, type OperationName } from '@erp/domain/contract';
import { malformed, notFound, Refusal } from '@erp/domain/core/refusal';
import { msg, type Language } from '@erp/domain/core/text';
import { SERVER_TIME_HEADER } from '@erp/domain/core/wire';
import cookie from '@fastify/cookie';
import websocket from '@fastify/websocket';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Services } from '../context';
import { failureOf, faultOf } from '../failures';
import type { FileReply } from '../handlers';
import type { LiveQueries } from '../live-queries';
import { MAX_FRAME_BYTES, serveSocket } from '../live-socket';
import { openApiDocument } from '../openapi';
import type { Pipeline } from '../pipeline';
import { compressLargeAnswers } from './compress';
import { bodyWithCookie, outputWithoutCookie } from './refresh-cookie';

const MEGABYTE = 1024 * 1024;
export const MAX_BODY_BYTES = MEGABYTE;

const m = {
  address: msg('Địa chỉ', 'Address'),
  notJson: msg('Hãy gửi JSON hợp lệ, kiểu application/json', 'Send valid JSON, as application/json'),
  tooLarge: msg('Dữ liệu gửi lên quá lớn. Tối đa {limit} MB.', 'This is too large. The limit is {limit} MB.'),
};

const languageOf = (request: FastifyRequest): Language =>
  /\b(vi|en)\b/i.exec(request.headers['accept-language'] ?? '')?.[1]?.toLowerCase() === 'vi' ? 'vi' : 'en';

const sendRefusal = (reply: FastifyReply, refusal: Refusal) =>
  reply.status(refusal.status).send(failureOf(refusal, languageOf(reply.request)));

function sendFile(reply: FastifyReply, { name, contentType, body }: FileReply) {
  const encoded = encodeURIComponent(name).replace(/['()*]/g, (mark) => `%${mark.charCodeAt(0).toString(16)}`);
  return reply.type(contentType).header('content-disposition', `attachment; filename*=UTF-8''${encoded}`).send(body);
}

function addOperation(http: FastifyInstance, pipeline: Pipeline, name: OperationName) {
  const { kind, uploadLimit } = operationOf(name);
  http.post(`/${name}`, { bodyLimit: uploadLimit, onSend: compressLargeAnswers }, async (request, reply) => {
    const { output } = await pipeline.run({
      name,
      token: /^Bearer (.+)/i.exec(request.headers.authorization ?? '')?.[1],
      language: languageOf(request),
      networkAddress: request.ip,
      body: uploadLimit ? request.query : bodyWithCookie(name, request),
      upload: uploadLimit
        ? {
            bytes: (request.body as Buffer | undefined) ?? Buffer.alloc(0),
            contentType: request.headers['content-type'] ?? '',
          }
        : undefined,
    });
    reply.header('cache-control', 'no-store');
    return kind === 'download' ? sendFile(reply, output as FileReply) : outputWithoutCookie(name, output, reply);
  });
}

export async function addApiRoutes(
  http: FastifyInstance,
  services: Services,
  pipeline: Pipeline,
  live: LiveQueries,
): Promise<void> {
  await http.register(cookie);
  await http.register(websocket, { options: { maxPayload: MAX_FRAME_BYTES } });

  http.addHook('onRequest', (_, reply, done) => {
    reply.header(SERVER_TIME_HEADER, services.ports.clock.now().getTime());
    done();
  });
  http.setNotFoundHandler((_, reply) => sendRefusal(reply, notFound(m.address)));
  http.setErrorHandler((error: FastifyError, request, reply) => {
    if (error instanceof Refusal) return sendRefusal(reply, error);
    if (error.statusCode === 413)
      return sendRefusal(
        reply,
        new Refusal(413, 'too_large', m.tooLarge({ limit: request.routeOptions.bodyLimit / MEGABYTE })),
      );
    if (error.statusCode && error.statusCode < 500) return sendRefusal(reply, malformed('body', m.notJson));
    // A client that leaves before its download begins is no fault.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE')
      services.report(error, { operation: request.routeOptions.url ?? 'http' });
    return sendRefusal(reply, faultOf(error));
  });

  http.removeContentTypeParser('text/plain');
  const isUpload = (name: OperationName) => operationOf(name).uploadLimit !== undefined;
  for (const name of operationNames) if (!isUpload(name)) addOperation(http, pipeline, name);
  await http.register(async (uploads) => {
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser('*', { parseAs: 'buffer' }, (_, body, done) => done(null, body));
    for (const name of operationNames.filter(isUpload)) addOperation(uploads, pipeline, name);
  });

  let description: string | undefined;
  http.get('/openapi.json', (_, reply) =>
    reply.type('application/json').send((description ??= JSON.stringify(openApiDocument()))),
  );
  http.get('/live', { websocket: true }, (socket) => serveSocket(socket, services, live));
  http.get('/health', async () => {
    await services.pool.query('select');
    return { status: 'ok' };
  });
}
