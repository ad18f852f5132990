import { contract } from '@erp/domain/contract';
import { email as emailSchema } from '@erp/domain/core/schemas';
import { msg } from '@erp/domain/core/text';
import { failsWith } from '@erp/domain/core/validation';
import { useState, type ComponentType } from 'react';
import * as z from 'zod';
import { ApiError } from '../../data/transport';
import { useClient } from '../../data/use-client';
import { useDevice } from '../../device';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Group } from '../../ui/group';
import { TextBox } from '../../ui/inputs/field';
import { useWelcomeForm } from './use-welcome-form';
import { WelcomePage } from './welcome-page';

const m = {
  title: msg('Đăng nhập Erp System', 'Sign in to Erp System'),
  detail: msg(
    'Nhập e-mail công việc để nhận mã đăng nhập. Không cần mật khẩu.',
    'Enter your work e-mail and we will send you a code. There is no password.',
  ),
  email: msg('E-mail công việc', 'Work e-mail'),
  server: msg('Địa chỉ máy chủ', 'Server address'),
  serverHint: msg('Quản trị viên sẽ cho bạn địa chỉ này.', 'Your administrator can give you this.'),
  badAddress: msg('Hãy nhập địa chỉ dạng https://erp.congty.vn', 'Enter an address like https://erp.company.vn'),
  send: msg('Gửi mã', 'Send code'),
  checkMail: msg('Hãy xem hộp thư', 'Check your e-mail'),
  sent: msg(
    'Mã 6 chữ số đã được gửi đến {email}. Mã dùng được trong mười phút.',
    'We sent a 6-digit code to {email}. It works for ten minutes.',
  ),
  code: msg('Mã đăng nhập', 'Code'),
  signIn: msg('Đăng nhập', 'Sign in'),
  again: msg('Đổi e-mail hoặc lấy mã mới', 'Change e-mail or get a new code'),
  unreachable: msg('Không kết nối được để đăng nhập, hãy thử lại', "Can't reach sign-in, retry"),
};

export interface SignInAsideProps {
  /** Set once a code has been sent. */
  sentTo?: string;
}

const serverAddress = (allowsPlainHttp: boolean) =>
  z
    .string()
    .trim()
    .toLowerCase()
    .overwrite((address) => (address.includes('://') ? address : `https://${address}`).replace(/(\/\/[^/]+)\/.*/, '$1'))
    .refine(
      (address) => (allowsPlainHttp ? /^https?:\/\/\S+$/ : /^https:\/\/\S+$/).test(address),
      failsWith(m.badAddress),
    );

const Failure = ({ error }: { error?: Error }) =>
  error && <Banner tone="bad" label={error instanceof ApiError && error.status ? error.message : m.unreachable} />;

function EmailForm({ email, onSent }: { email: string; onSent: (email: string) => void }) {
  const { session } = useClient();
  const { server } = useDevice();
  const isFixed = 'fixedAddress' in server;
  const schema = z.object({ email: emailSchema, address: serverAddress(isFixed || server.allowsPlainHttp) });
  const form = useWelcomeForm(schema, { email, address: session.state.getState().serverAddress }, async (values) => {
    await session.moveTo(values.address);
    await session.requestCode(values.email);
    onSent(values.email);
  });
  return (
    <Group padded>
      {!isFixed && (
        <TextBox
          label={m.server}
          hint={m.serverHint}
          inputMode="url"
          autoCapitalize="none"
          {...form.field('address')}
        />
      )}
      <TextBox label={m.email} inputMode="email" autoComplete="email" autoCapitalize="none" {...form.field('email')} />
      <Failure error={form.failure} />
      <Button kind="main" label={m.send} isBusy={form.isBusy} onPress={form.submit} />
    </Group>
  );
}

function CodeForm({ email, onBack }: { email: string; onBack: () => void }) {
  const { session } = useClient();
  const form = useWelcomeForm(contract['auth/otp/verify'].input.pick({ code: true }), {}, ({ code }) =>
    session.signIn(email, code),
  );
  return (
    <Group padded>
      <TextBox label={m.code} inputMode="numeric" autoComplete="one-time-code" autoFocus {...form.field('code')} />
      <Failure error={form.failure} />
      <Button kind="main" label={m.signIn} isBusy={form.isBusy} onPress={form.submit} />
      <Button kind="plain" label={m.again} onPress={onBack} />
    </Group>
  );
}

export function SignInScreen({ Aside }: { Aside?: ComponentType<SignInAsideProps> }) {
  const [{ email, isSent }, setStep] = useState({ email: '', isSent: false });
  return (
    <WelcomePage title={isSent ? m.checkMail : m.title} detail={isSent ? m.sent({ email }) : m.detail}>
      {isSent ? (
        <CodeForm email={email} onBack={() => setStep({ email, isSent: false })} />
      ) : (
        <EmailForm email={email} onSent={(sentTo) => setStep({ email: sentTo, isSent: true })} />
      )}
      {Aside && <Aside sentTo={isSent ? email : undefined} />}
    </WelcomePage>
  );
}
