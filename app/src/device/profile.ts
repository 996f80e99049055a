import type { Role } from '@burger/domain';

/** In a browser, the demo's roles each keep their own storage. A phone has a single profile. */
export const profile: Role | undefined = undefined;

/** Opens the app as another demo role beside this one, where the platform can. */
export const openProfile: ((role: Role) => void) | undefined = undefined;

/** Whether the app was opened by a link that names its profile. */
export const openedAsProfile: boolean = false;
