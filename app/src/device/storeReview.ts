import { isAvailableAsync, requestReview } from 'expo-store-review';

/** The system decides whether to show its prompt. A browser has none. */
export async function askForStoreReview(): Promise<void> {
  if (await isAvailableAsync()) await requestReview();
}
