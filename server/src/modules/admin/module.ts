import type { adminContract } from '@erp/domain/admin/contract';
import type { ServerModule } from '../../kernel/handlers';
import { getAudit, listAudit } from './audit-trail';
import { firstSteps } from './first-steps';
import { previewRoute } from './preview-route';

export const admin: ServerModule<typeof adminContract> = {
  handlers: {
    'approvals/previewRoute': previewRoute,
    'audit/list': listAudit,
    'audit/get': getAudit,
    'company/firstSteps': firstSteps,
  },
};
