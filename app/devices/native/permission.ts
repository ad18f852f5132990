import type { PermissionResponse } from 'expo';
import type { Permission } from '../../src/device';

/** Android reports a permission that it has never asked for as denied, with `canAskAgain`. */
export const permissionOf = ({ granted, canAskAgain }: PermissionResponse): Permission =>
  granted ? 'granted' : canAskAgain ? 'undecided' : 'denied';

export const answerOf = ({ granted }: PermissionResponse): Permission => (granted ? 'granted' : 'denied');
