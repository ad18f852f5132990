import { createHmac, hkdfSync, timingSafeEqual } from 'node:crypto';

/** One secret in the settings, and a key of its own for each use of it. */
export class Keys {
  private readonly derived = new Map<string, Buffer>();

  constructor(private readonly secret: string) {}

  for(purpose: string): Buffer {
    let key = this.derived.get(purpose);
    if (!key) this.derived.set(purpose, (key = Buffer.from(hkdfSync('sha256', this.secret, 'erp', purpose, 32))));
    return key;
  }

  sign(purpose: string, text: string): string {
    return createHmac('sha256', this.for(purpose)).update(text).digest('base64url');
  }

  verify(purpose: string, text: string, signature: string): boolean {
    const [expected, given] = [Buffer.from(this.sign(purpose, text)), Buffer.from(signature)];
    return expected.length === given.length && timingSafeEqual(expected, given);
  }
}
