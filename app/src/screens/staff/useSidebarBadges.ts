import type { StaffTabs } from '../../navigation/routes';
import { useWaitingChatCount } from '../../queries/chat';
import { useNewOrderCount } from './alerts/useNewOrderCount';

/** The count beside each entry of the sidebar. */
export function useSidebarBadges(): Partial<Record<keyof StaffTabs, number>> {
  return { Queue: useNewOrderCount(), Inbox: useWaitingChatCount() };
}
