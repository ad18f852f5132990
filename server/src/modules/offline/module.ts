import type { offlineContract } from '@erp/domain/offline/contract';
import type { ServerModule } from '../../kernel/handlers';
import { listChanges } from './list-changes';

export const offline: ServerModule<typeof offlineContract> = { handlers: { 'offline/changes': listChanges } };
