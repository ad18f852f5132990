import { MINUTE } from '@erp/domain/core/dates';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type pg from 'pg';
import type { Clock } from '../ports';
import { notSignedIn } from './failures';
import type { Keys } from './keys';

const LIFETIME = 15 * MINUTE;

interface Claims {
  email: string;
  /** The session, and how often its refresh token had been rotated. */
  sid: string;
  gen: number;
}

/** A token names a session and grants nothing: rights are read from the database for each request. */
export class AccessTokens {
  private readonly verified = new LRUCache<string, { sessionId: string; expiresAt: number }>({ max: 10_000 });

  constructor(
    private readonly keys: Keys,
    private readonly clock: Clock,
    private readonly pool: pg.Pool,
  ) {}

  issue(claims: Claims): Promise<string> {
    return new SignJWT({ ...claims })
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(claims.email)
      .setExpirationTime(new Date(this.clock.now().getTime() + LIFETIME))
      .sign(this.keys.for('access token'));
  }

  async sessionOf(token = ''): Promise<string> {
    const known = this.verified.get(token) ?? (await this.verify(token));
    if (known.expiresAt <= this.clock.now().getTime()) throw notSignedIn();
    return known.sessionId;
  }

  private async verify(token: string) {
    const now = this.clock.now();
    const { payload } = await jwtVerify<Claims>(token, this.keys.for('access token'), {
      algorithms: ['HS256'],
      currentDate: now,
    }).catch(() => {
      throw notSignedIn();
    });
    // Its first use proves that the reply which carried it arrived. From then on the older refresh token is a reuse.
    await this.pool.query(
      'update sessions set used_generation = $2, last_seen_at = $3 where id = $1 and used_generation < $2',
      [payload.sid, payload.gen, now],
    );
    const known = { sessionId: payload.sid, expiresAt: (payload.exp ?? 0) * 1000 };
    this.verified.set(token, known);
    return known;
  }
}
