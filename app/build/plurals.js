// make-plural holds the rules of every language, and the browser has the two that the app needs.
function rulesOf(locale) {
  let rules;
  return (count) => (rules ??= new Intl.PluralRules(locale)).select(count);
}

export const ar = rulesOf('ar');
export const en = rulesOf('en');
