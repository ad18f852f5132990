import { msg } from '@erp/domain/core/text';
import type { Job } from '../../kernel/jobs';

const m = {
  subject: msg('Bạn được mời dùng Erp System', 'You have been invited to Erp System'),
  text: msg(
    'Chào {name},\n\n{invitedBy} đã thêm bạn vào {company}. Hãy mở {where} và nhập e-mail này để nhận mã đăng nhập. Không cần mật khẩu.',
    'Hello {name},\n\n{invitedBy} has added you to {company}. Open {where} and enter this e-mail address to get a sign-in code. There is no password.',
  ),
};

export const sendInvitation: Job<{ userId: string; invitedBy: string }> = {
  name: 'send invitation',
  async call({ ports, publicUrl, inCompany }, { userId, invitedBy }) {
    const { user, company } = await inCompany(async (ctx) => ({
      company: ctx.company.name,
      user: await ctx.db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow(),
    }));
    if (!user.active) return;
    const text = m.text({ name: user.fullName, invitedBy, company, where: publicUrl ?? 'Erp System' });
    await ports.mail.send({ to: user.email, subject: m.subject[user.language], text: text[user.language] });
  },
};
