import type { MenuItem, Option, OptionKind } from '@burger/domain';

export type SharedOption = Option & { kind: OptionKind; itemIds: Set<string> };

/** Each drink and extra once, drinks first. One that is on sale anywhere shows as available. */
export function sharedOptions(items: MenuItem[]): SharedOption[] {
  const byName = new Map<string, SharedOption>();
  for (const { kind, itemId, options } of items.flatMap((item) => item.optionGroups)) {
    if (kind === 'remove') continue;
    for (const option of options) {
      const key = `${kind} ${option.nameEn.toLowerCase()}`;
      const known = byName.get(key);
      const shown = known && (known.available || !option.available) ? known : option;
      byName.set(key, { ...shown, kind, itemIds: (known?.itemIds ?? new Set<string>()).add(itemId) });
    }
  }
  return [...byName.values()].sort((first, second) => first.kind.localeCompare(second.kind));
}
