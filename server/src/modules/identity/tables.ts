import type { Company, User } from '@erp/domain/identity/entities';
import type { Role } from '@erp/domain/identity/roles';
import type { Generated } from 'kysely';

declare module '../../kernel/db/tables' {
  interface Tables {
    companies: Omit<Company, 'timeZone'> & { timeZone: Generated<string> };
    roles: Role;
    users: Omit<User, 'companyId'> & { companyId: Generated<string>; searchText: string };
    signInCodes: { email: string; codeHash: string; expiresAt: string; tries: number };
    rateLimits: { key: string; hits: number; resetsAt: string };
    sessions: {
      id: string;
      email: string;
      deviceName: string | null;
      generation: Generated<number>;
      usedGeneration: Generated<number>;
      createdAt: string;
      lastSeenAt: string;
    };
  }
}
