import { msg, type Text } from '@erp/domain/core/text';
import { moduleLabels } from '@erp/domain/identity/roles';
import { useMember } from '../../data/use-client';
import { menuGroups, useFeatures, type MenuGroup } from '../../kit/routes';
import { useGo } from '../../kit/use-go';

const labels: Record<MenuGroup, Text> = {
  ...moduleLabels,
  mine: msg('Của tôi', 'Mine'),
  accounting: msg('Kế toán', 'Accounting'),
};

/** The menu's groups, holding only what this role may open. */
export function useMenu() {
  const { menu } = useFeatures();
  const { mayOpen } = useGo();
  const { may } = useMember();
  return menuGroups
    .map((group) => ({
      group,
      label: labels[group],
      entries: menu.filter((entry) => entry.group === group && mayOpen(entry.to) && may(entry.access ?? 'member')),
    }))
    .filter(({ entries }) => entries.length);
}
