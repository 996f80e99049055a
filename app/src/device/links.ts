import { clearInitialURL, getLinkingURL } from 'expo-linking';

/** The link that last opened the app. It waits here while its owner signs in. */
export const pendingLink = (): string | null => getLinkingURL();

export const forgetLink = (): void => clearInitialURL();

/** The phone would otherwise open it again after the reload that a change of language needs. */
export const onLinkFollowed: (() => void) | undefined = forgetLink;
