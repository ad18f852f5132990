import { msg } from '@erp/domain/core/text';
import { route } from '../../kit/routes';

export const profileLabel = msg('Hồ sơ', 'Profile');

export const identityRoutes = { profile: route('Profile', 'profile') };
