import type { FieldName } from '@erp/domain/core/fields';
import type { RecordType } from '@erp/domain/core/records';
import type { Text } from '@erp/domain/core/text';
import type { NotificationKind } from '@erp/domain/notifications/kinds';
import type { PushAddress } from '@erp/domain/notifications/push';
import type { Generated } from 'kysely';

declare module '../../kernel/db/tables' {
  interface Tables {
    notifications: {
      id: string;
      userId: string;
      kind: NotificationKind;
      title: Text;
      body: Text;
      detail: { text: Text; reveals: FieldName[] } | null;
      refType: RecordType;
      refId: string;
      read: Generated<boolean>;
      createdAt: string;
    };
    pushDevices: PushAddress & { sessionId: string; userId: string };
    mutedKinds: { userId: string; kind: NotificationKind };
  }
}
