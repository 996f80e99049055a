/** expo-localization would also load the browser's number formats, which is slow. */
export const deviceLanguage = (): string | null => navigator.language.split('-')[0] ?? null;
