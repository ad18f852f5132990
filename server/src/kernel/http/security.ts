import { Refusal } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

const useHttps = msg('Hãy dùng địa chỉ https của máy chủ.', 'Use the server’s https address.');

export async function addSecurityHeaders(http: FastifyInstance, appSentryDsn?: string): Promise<void> {
  // Fastify's own plugin would work the policy out again for each request.
  const setHeaders = helmet({
    strictTransportSecurity: { includeSubDomains: false },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The barcode reader is WebAssembly, and React Native for the web writes its styles inline.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", ...(appSentryDsn ? [new URL(appSentryDsn).origin] : [])],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  http.addHook('onRequest', (request, reply, done) => setHeaders(request.raw, reply.raw, () => done()));
}

/** Behind a proxy, turns away whatever did not come through it over TLS. Health checks come directly. */
export function requireHttps(http: FastifyInstance): void {
  http.addHook('onRequest', (request, _, done) =>
    done(
      request.protocol === 'https' || request.url === '/health'
        ? undefined
        : new Refusal(403, 'https_required', useHttps),
    ),
  );
}
