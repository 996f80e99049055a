/** Lets text keep its own direction, with its digits and punctuation, among words that run the other way. */
export const isolated = (text: string): string => `\u2068${text}\u2069`;
