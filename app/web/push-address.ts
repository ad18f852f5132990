import type { PushData } from '@erp/domain/notifications/push';

/** How a tapped push reaches an app that was closed: in the address that opens it. */
export const TAP_PREFIX = '#push?';

export const tapAddress = (data: PushData) => `/${TAP_PREFIX}${new URLSearchParams(data)}`;
