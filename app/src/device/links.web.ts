export const pendingLink = (): string | null => window.location.href;

export const forgetLink = (): void => window.history.replaceState(null, '', '/');

export const onLinkFollowed = undefined;
