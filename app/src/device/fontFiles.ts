import { fontFamilies, type Script } from '@burger/theme';

const { latin, arabic } = fontFamilies;

export const fontFiles: Record<Script, Record<string, number>> = {
  latin: {
    [latin.regular]: require('@expo-google-fonts/outfit/400Regular/Outfit_400Regular.ttf'),
    [latin.bold]: require('@expo-google-fonts/outfit/600SemiBold/Outfit_600SemiBold.ttf'),
  },
  arabic: {
    [arabic.regular]: require('@expo-google-fonts/readex-pro/400Regular/ReadexPro_400Regular.ttf'),
    [arabic.bold]: require('@expo-google-fonts/readex-pro/600SemiBold/ReadexPro_600SemiBold.ttf'),
  },
};
