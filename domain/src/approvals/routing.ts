import { unique } from '../core/collections';
import type { ApprovalType, Role } from '../identity/roles';

/** An active person whose role approves something. */
export interface Approver extends Pick<Role, 'rank' | 'approves' | 'approvalLimit'> {
  id: string;
  fullName: string;
}

export interface Asked {
  type: ApprovalType;
  amount: number | null;
  requesterId: string;
  requesterRank: number;
  managerId: string | null;
}

export interface Route {
  /** Those who get it. None when nobody is eligible. */
  holders: Approver[];
  /** The holders, and the eligible people above them. */
  deciders: Approver[];
  /** Those who would have got it but for their limit. */
  passed: Approver[];
}

export const isWithinLimit = ({ approvalLimit }: Pick<Role, 'approvalLimit'>, amount: number | null): boolean =>
  amount === null || approvalLimit === null || amount <= approvalLimit;

function holdersAmong(eligible: Approver[], { requesterRank, managerId }: Asked): Approver[] {
  const ranks = eligible.map((person) => person.rank);
  const above = ranks.filter((rank) => rank > requesterRank);
  const routedRank = above.length ? Math.min(...above) : Math.max(...ranks);
  const atRank = eligible.filter((person) => person.rank === routedRank);
  const manager = atRank.find((person) => person.id === managerId);
  return manager ? [manager] : atRank;
}

export function routeOf(asked: Asked, approvers: readonly Approver[]): Route {
  const candidates = approvers.filter(({ id, approves }) => id !== asked.requesterId && approves.includes(asked.type));
  const eligible = candidates.filter((person) => isWithinLimit(person, asked.amount));
  const holders = holdersAmong(eligible, asked);
  const routedRank = holders[0]?.rank;
  if (routedRank === undefined) return { holders, deciders: [], passed: [] };

  const limited = candidates.filter((person) => !isWithinLimit(person, asked.amount));
  const passed = unique(limited.map((person) => person.rank)).flatMap((rank) =>
    holdersAmong([...eligible, ...limited.filter((person) => person.rank === rank)], asked).filter(
      (person) => !isWithinLimit(person, asked.amount),
    ),
  );
  return { holders, deciders: [...holders, ...eligible.filter((person) => person.rank > routedRank)], passed };
}
