import { useMember } from '../../data/use-client';
import { useRead } from '../../data/use-read';

export const useIsApprover = () => useMember().role.approves.length > 0;

export const useWaiting = () => useRead('approvals/count', useIsApprover() ? {} : undefined).data;
