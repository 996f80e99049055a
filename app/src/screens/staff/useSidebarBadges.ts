import type { StaffTabs } from '../../navigation/routes';

/** The count beside each entry of the sidebar. */
export function useSidebarBadges(): Partial<Record<keyof StaffTabs, number>> {
  return {};
}
