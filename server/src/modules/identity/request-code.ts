import { randomInt } from 'node:crypto';
import { later, MINUTE } from '@erp/domain/core/dates';
import { Refusal } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { inTransaction } from '../../kernel/db/transaction';
import type { Handler } from '../../kernel/handlers';
import { countAgainst } from './sign-in-limits';

const CODE_LIFETIME = 10 * MINUTE;

const m = {
  subject: msg('{code} là mã đăng nhập Erp System của bạn', '{code} is your Erp System sign-in code'),
  text: msg(
    'Mã đăng nhập của bạn là {code}.\n\nMã dùng được một lần, trong mười phút. Đừng đưa mã cho ai. Nếu bạn không yêu cầu mã, hãy bỏ qua thư này.',
    'Your sign-in code is {code}.\n\nIt works once, for ten minutes. Give it to nobody. If you did not ask for it, ignore this message.',
  ),
  notSent: msg('Chưa gửi được mã. Hãy thử lại sau ít phút.', 'The code could not be sent. Try again in a moment.'),
};

/** Never looks at who the address belongs to, so the reply is the same for known and unknown ones. */
export const requestCode: Handler<'auth/otp/request'> = async ({ services, language, networkAddress }, { email }) => {
  const { pool, ports, keys } = services;
  await countAgainst(services, 'codesFromNetwork', networkAddress);
  await countAgainst(services, 'codesForAddress', email);
  await countAgainst(services, 'codesForAddressDaily', email);

  const now = ports.clock.now().toISOString();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    codeHash: keys.sign('sign-in code', `${email} ${code}`),
    expiresAt: later(now, CODE_LIFETIME),
    tries: 0,
  };
  await inTransaction(pool, 'write', ({ db }) =>
    db
      .insertInto('signInCodes')
      .values({ email, ...fresh })
      .onConflict((conflict) => conflict.column('email').doUpdateSet(fresh))
      .execute(),
  );
  await pool.query(
    `with codes as (delete from sign_in_codes where email in (select email from sign_in_codes where expires_at < $1 for update skip locked))
     delete from rate_limits where key in (select key from rate_limits where resets_at < $1 for update skip locked)`,
    [now],
  );

  try {
    await ports.mail.send({ to: email, subject: m.subject({ code })[language], text: m.text({ code })[language] });
  } catch (error) {
    services.report(error, { operation: 'auth/otp/request' });
    throw new Refusal(503, 'mail_unavailable', m.notSent);
  }
  return {};
};
