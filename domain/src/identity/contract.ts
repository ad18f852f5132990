import * as z from 'zod';
import { worksIn } from '../core/access';
import { command, query } from '../core/operation';
import { byId, email, id, instant, listInput, name, nothing, pageOf, saveOf, text } from '../core/schemas';
import { languages, msg } from '../core/text';
import { failsWith } from '../core/validation';
import { company, companyDraft, user, userDraft } from './entities';
import { role, roleDraft } from './roles';

const signInCode = text(20).refine(
  (value) => /^\d{6}$/.test(value),
  failsWith(msg('Mã gồm 6 chữ số', 'The code has 6 digits')),
);
const tokens = z.object({ accessToken: z.string(), refreshToken: z.string().optional(), email });
const userRow = user.extend({ roleName: name, managerName: name.nullable(), siteName: name.nullish() });

export const identityContract = {
  'auth/otp/request': command({
    title: msg('Gửi mã đăng nhập', 'Send a sign-in code'),
    access: 'public',
    input: z.object({ email }),
    output: nothing,
  }),
  'auth/otp/verify': command({
    title: msg('Đăng nhập', 'Sign in'),
    access: 'public',
    input: z.object({ email, code: signInCode, cookie: z.boolean().optional(), deviceName: text(100).optional() }),
    output: tokens,
  }),
  'auth/refresh': command({
    title: msg('Gia hạn đăng nhập', 'Renew the sign-in'),
    access: 'public',
    input: z.object({ refreshToken: text(300).optional() }),
    output: tokens,
  }),
  'auth/signout': command({ title: msg('Đăng xuất', 'Sign out'), access: 'signedIn', input: nothing, output: nothing }),
  'me/get': query({
    title: msg('Tài khoản của tôi', 'My account'),
    access: 'signedIn',
    input: nothing,
    output: z.object({
      email,
      canCreateCompany: z.boolean(),
      /** The Sentry project that the app reports to. */
      monitoring: z.object({ dsn: z.string(), traceRate: z.number() }).optional(),
      user: user.nullable(),
      role: role.nullable(),
      company: company.nullable(),
    }),
  }),
  'me/save': command({
    title: msg('Sửa hồ sơ cá nhân', 'Change own profile'),
    access: 'member',
    input: z.object({ language: z.enum(languages) }),
    output: user,
  }),
  'company/save': command({
    title: msg('Sửa thông tin công ty', 'Change company settings'),
    access: worksIn('admin'),
    input: saveOf(companyDraft),
    output: company,
  }),
  'devices/list': query({
    title: msg('Thiết bị đang đăng nhập', 'Signed-in devices'),
    access: worksIn('admin'),
    input: listInput.extend({ userId: id }),
    output: pageOf(
      z.object({
        id,
        deviceName: z.string().nullable(),
        createdAt: instant,
        lastSeenAt: instant,
        isCurrent: z.boolean(),
      }),
    ),
  }),
  'devices/signOut': command({
    title: msg('Đăng xuất một thiết bị', 'Sign a device out'),
    access: worksIn('admin'),
    input: byId,
    output: nothing,
  }),
  'roles/list': query({
    title: msg('Vai trò', 'Roles'),
    access: worksIn('admin', 'hr'),
    input: listInput,
    output: pageOf(role),
  }),
  'roles/get': query({ title: msg('Vai trò', 'Role'), access: worksIn('admin', 'hr'), input: byId, output: role }),
  'roles/save': command({
    title: msg('Lưu vai trò', 'Save a role'),
    access: worksIn('admin'),
    input: saveOf(roleDraft),
    output: role,
  }),
  'users/list': query({
    title: msg('Nhân viên', 'People'),
    access: worksIn('admin', 'hr'),
    input: listInput.extend({ active: z.boolean().optional() }),
    output: pageOf(userRow),
  }),
  'users/get': query({
    title: msg('Nhân viên', 'Person'),
    access: worksIn('admin', 'hr'),
    input: byId,
    output: userRow,
  }),
  'users/save': command({
    title: msg('Lưu nhân viên', 'Save a person'),
    access: worksIn('admin'),
    input: saveOf(userDraft),
    output: user,
  }),
};
