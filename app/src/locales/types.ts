type Plural = { one: string; other: string };

type ArabicPlural = Plural & { zero?: string; two: string; few: string; many: string };

/** The Arabic twin of an English area: the same keys, with all of Arabic's plural forms. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string
    ? string
    : English[Key] extends Plural
      ? ArabicPlural
      : Translation<English[Key]>;
};

/** The dotted path of every text. */
export type Paths<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends string | Plural ? Key : `${Key}.${Paths<Texts[Key]>}`;
}[keyof Texts & string];
