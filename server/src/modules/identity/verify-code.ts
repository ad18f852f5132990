import { Refusal } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { inTransaction } from '../../kernel/db/transaction';
import type { Handler } from '../../kernel/handlers';
import { startSession } from './sessions';
import { countAgainst } from './sign-in-limits';

const MAX_TRIES = 5;

const wrongCode = msg(
  'Mã sai hoặc đã hết hạn. Hãy kiểm tra lại hoặc lấy mã mới.',
  'That code is wrong or has expired. Check it, or ask for a new one.',
);

export const verifyCode: Handler<'auth/otp/verify'> = async (
  { services, networkAddress },
  { email, code, deviceName },
) => {
  await countAgainst(services, 'triesFromNetwork', networkAddress);
  // A wrong code is returned and not thrown, so that the try it used up is committed.
  const isRight = await inTransaction(services.pool, 'write', async ({ db }) => {
    const sent = await db
      .updateTable('signInCodes')
      .set((eb) => ({ tries: eb('tries', '+', 1) }))
      .where('email', '=', email)
      .where('tries', '<', MAX_TRIES)
      .where('expiresAt', '>', services.ports.clock.now().toISOString())
      .returning('codeHash')
      .executeTakeFirst();
    if (!sent || !services.keys.verify('sign-in code', `${email} ${code}`, sent.codeHash)) return false;
    await db.deleteFrom('signInCodes').where('email', '=', email).execute();
    return true;
  });
  if (!isRight) throw new Refusal(401, 'wrong_code', wrongCode, { field: 'code' });
  return startSession(services, email, deviceName);
};
