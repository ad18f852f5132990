import type { attendanceContract } from '@erp/domain/attendance/contract';
import type { ServerModule } from '../../kernel/handlers';

export const attendance: ServerModule<typeof attendanceContract> = { handlers: {} };
