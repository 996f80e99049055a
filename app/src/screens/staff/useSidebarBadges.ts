import type { StaffTabs } from '../../navigation/routes';
import { useNewOrderCount } from './alerts/useNewOrderCount';

/** The count beside each entry of the sidebar. */
export function useSidebarBadges(): Partial<Record<keyof StaffTabs, number>> {
  return { Queue: useNewOrderCount() };
}
