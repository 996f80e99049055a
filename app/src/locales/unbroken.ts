/** Keeps an amount or a phone number on one line. */
export const unbroken = (text: string): string => text.replaceAll(' ', '\u00A0');
