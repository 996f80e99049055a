import type { ChosenOption, MenuItem, Problem } from './schemas';

/** What stands between these choices and the kitchen, in the order of the item's groups. */
export function optionProblems(item: MenuItem, optionIds: readonly string[]): Problem[] {
  const unmatched = new Set(optionIds);
  const problems: Problem[] = unmatched.size < optionIds.length ? [{ code: 'option_repeated' }] : [];

  for (const { id: optionGroupId, min, max, options } of item.optionGroups) {
    const chosen = options.filter((option) => unmatched.delete(option.id));
    for (const { id: optionId, available } of chosen) {
      if (!available) problems.push({ code: 'option_unavailable', optionGroupId, optionId });
    }
    if (chosen.length < min) problems.push({ code: 'choice_missing', optionGroupId });
    if (chosen.length > max) problems.push({ code: 'too_many_choices', optionGroupId });
  }
  return [
    ...problems,
    ...[...unmatched].map((optionId): Problem => ({ code: 'option_unavailable', optionId })),
  ];
}

/** In menu order, so that the same choices always read the same. */
export const chosenOptions = (item: MenuItem, optionIds: readonly string[]): ChosenOption[] =>
  item.optionGroups.flatMap(({ kind, options }) =>
    options
      .filter(({ id }) => optionIds.includes(id))
      .map(({ id, nameAr, nameEn, priceHalalas }) => ({
        id,
        kind,
        nameAr,
        nameEn,
        priceHalalas: kind === 'remove' ? 0 : priceHalalas,
      })),
  );

/** False also when too few of a required group's options are left. */
export const isOrderable = (item: MenuItem): boolean =>
  item.available &&
  item.optionGroups.every(({ min, options }) => options.filter(({ available }) => available).length >= min);
