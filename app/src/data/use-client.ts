import { operationOf, type OperationName } from '@erp/domain/contract';
import { allows, type Access } from '@erp/domain/core/access';
import { accessTo, type Field } from '@erp/domain/core/fields';
import type { Company, User } from '@erp/domain/identity/entities';
import type { Role } from '@erp/domain/identity/roles';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Client } from './client';

export interface Member {
  user: User;
  role: Role;
  company: Company;
}

export const ClientContext = createContext<Client | undefined>(undefined);
export const MemberContext = createContext<Member | undefined>(undefined);

export const useClient = () => use(ClientContext) as Client;

/** Who is using the app, and what they may do. What they may not is left off the screen. */
export function useMember() {
  const member = use(MemberContext) as Member;
  const may = (access: Access) => allows(member.role, access);
  return {
    ...member,
    may,
    mayCall: (name: OperationName) => may(operationOf(name).access),
    sees: (field: Field) => accessTo(member.role.fieldRules, field) !== 'hidden',
    mayWrite: (field: Field) => accessTo(member.role.fieldRules, field) === 'write',
  };
}

export const useIsOnline = () => useStore(useClient().session.transport.state, (state) => state.isOnline);

export const useOutboxEntries = () => useStore(useClient().outbox.state, (state) => state.entries);
