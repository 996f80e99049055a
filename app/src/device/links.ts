import { clearInitialURL, getLinkingURL } from 'expo-linking';

/** The link that last opened the app. It waits here while its owner signs in. */
export const pendingLink = (): string | null => getLinkingURL();

export const forgetLink = (): void => clearInitialURL();
