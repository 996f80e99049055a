import { setStringAsync } from 'expo-clipboard';

export const shareText = async (message: string): Promise<{ copied: boolean }> => ({
  copied: await setStringAsync(message),
});
