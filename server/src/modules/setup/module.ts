import type { setupContract } from '@erp/domain/setup/contract';
import type { ServerModule } from '../../kernel/handlers';
import { createCompany } from './create-company';

export const setup: ServerModule<typeof setupContract> = {
  handlers: { 'company/create': createCompany },
};
