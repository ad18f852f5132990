import type { identityContract } from '@erp/domain/identity/contract';
import { batchOfOne, type ServerModule } from '../../kernel/handlers';
import { listDevices, signOutDevice } from './devices';
import { getMe, saveMe } from './me';
import { getUser, listUsers } from './read-users';
import { requestCode } from './request-code';
import { getRole, listRoles, saveRole } from './roles';
import { saveCompany } from './save-company';
import { sendInvitation } from './send-invitation';
import { saveUsers, type OnLeaving } from './save-users';
import { refreshSession, signOut } from './sessions';
import { verifyCode } from './verify-code';

export const identity = (onLeaving: OnLeaving): ServerModule<typeof identityContract> => ({
  jobs: [sendInvitation],
  handlers: {
    'auth/otp/request': requestCode,
    'auth/otp/verify': verifyCode,
    'auth/refresh': refreshSession,
    'auth/signout': signOut,
    'me/get': getMe,
    'me/save': saveMe,
    'company/save': saveCompany,
    'devices/list': listDevices,
    'devices/signOut': signOutDevice,
    'roles/list': listRoles,
    'roles/get': getRole,
    'roles/save': saveRole,
    'users/list': listUsers,
    'users/get': getUser,
    'users/save': batchOfOne<'users/save'>((ctx, drafts) => saveUsers(ctx, drafts, onLeaving)),
  },
});
