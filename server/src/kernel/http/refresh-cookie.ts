import type {} from '@fastify/cookie';
import type { OperationName } from '@erp/domain/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';

/** In a browser the refresh token travels only in this cookie, where no script can read it. */
const NAME = 'erp_refresh';
const OPTIONS = { path: '/auth', httpOnly: true, sameSite: 'strict', secure: 'auto', maxAge: 90 * 24 * 3600 } as const;

type Body = { cookie?: unknown; refreshToken?: string } | undefined;

export function bodyWithCookie(name: OperationName, request: FastifyRequest): unknown {
  const body = request.body === undefined ? {} : request.body;
  const refreshToken = name === 'auth/refresh' && request.server.parseCookie(request.headers.cookie ?? '')[NAME];
  return refreshToken ? { refreshToken, ...(body as Body) } : body;
}

export function outputWithoutCookie(name: OperationName, output: unknown, reply: FastifyReply): unknown {
  const sent = reply.request.body as Body;
  if (name === 'auth/signout') reply.clearCookie(NAME, OPTIONS);
  if (!(name === 'auth/otp/verify' && sent?.cookie) && !(name === 'auth/refresh' && !sent?.refreshToken)) return output;
  const { refreshToken, ...rest } = output as { refreshToken: string };
  reply.setCookie(NAME, refreshToken, OPTIONS);
  return rest;
}
