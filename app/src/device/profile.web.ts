import type { Role } from '@burger/domain';

const roles: Role[] = ['customer', 'staff', 'driver'];
const asRole = (value: string | null): Role | undefined => roles.find((role) => role === value);

const url = new URL(window.location.href);
const requested = asRole(url.searchParams.get('as'));
if (requested) {
  sessionStorage.setItem('profile', requested);
  url.searchParams.delete('as');
  window.history.replaceState(null, '', url);
}

export const profile = asRole(sessionStorage.getItem('profile'));

export const openedAsProfile = requested !== undefined;

export function openProfile(role: Role): void {
  window.open(`/?as=${role}`, '_blank', 'noopener');
}
