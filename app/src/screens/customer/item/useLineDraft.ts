import {
  chosenOptions,
  cleanText,
  countCharacters,
  limits,
  optionProblems,
  priceLine,
  type MenuItem,
  type OptionGroup,
  type PricedLine,
  type Problem,
} from '@burger/domain';
import { useCallback, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../../store';
import { lineEdited, linesAdded } from '../../../store/cart';
import { takesExactlyOne } from './OptionRow';

/** Option ids by group, so that a tap leaves the other groups' lists as they were. */
type Picks = Record<string, string[] | undefined>;

type LineDraft = {
  line: PricedLine;
  picks: Picks;
  editing: boolean;
  note: string;
  noteTooLong: boolean;
  noteChanged: boolean;
  /** A missing choice is only pointed out after an attempt to save. */
  shownProblems: Problem[];
  setQty: (qty: number) => void;
  setNote: (note: string) => void;
  toggle: (group: OptionGroup, optionId: string) => void;
  /** Puts the line in the cart, or answers with what is in the way. */
  save: () => { groupId: string } | 'note' | undefined;
};

/** In a group that takes one choice, a new choice replaces the old. */
function toggled(ids: string[], group: OptionGroup, optionId: string): string[] {
  if (ids.includes(optionId)) return takesExactlyOne(group) ? ids : ids.filter((id) => id !== optionId);
  return group.max === 1 ? [optionId] : [...ids, optionId];
}

function picksOf({ optionGroups }: MenuItem, optionIds: string[] = []): Picks {
  return Object.fromEntries(
    optionGroups.map(({ id, options }) => [
      id,
      options.map((option) => option.id).filter((optionId) => optionIds.includes(optionId)),
    ]),
  );
}

/** The choices being made for an item, starting from the cart's line when one is being edited. */
export function useLineDraft(item: MenuItem, lineKey: string | undefined): LineDraft {
  const dispatch = useAppDispatch();
  const original = useAppSelector(({ cart }) => cart.lines.find(({ key }) => key === lineKey));
  const [picks, setPicks] = useState(() => picksOf(item, original?.optionIds));
  const [qty, setQty] = useState(original?.qty ?? 1);
  const [note, setNote] = useState(original?.note ?? '');
  const [attempted, setAttempted] = useState(false);

  const toggle = useCallback<LineDraft['toggle']>(
    (group, optionId) =>
      setPicks((old) => ({ ...old, [group.id]: toggled(old[group.id] ?? [], group, optionId) })),
    [],
  );

  // An option that has left the menu cannot be unticked, so it is dropped here.
  const picked = item.optionGroups.flatMap(({ id }) => picks[id] ?? []);

  const optionIds = chosenOptions(item, picked).map(({ id }) => id);
  const line = priceLine({ itemId: item.id, qty, optionIds, note: cleanText(note) }, item);
  const problems = optionProblems(item, optionIds);
  const noteTooLong = countCharacters(line.note) > limits.lineNote;

  return {
    line,
    picks,
    editing: original !== undefined,
    note,
    noteTooLong,
    noteChanged: line.note !== (original?.note ?? ''),
    shownProblems: problems.filter(({ code }) => attempted || code !== 'choice_missing'),
    setQty,
    setNote,
    toggle,
    save() {
      setAttempted(true);
      const groupId = problems[0]?.optionGroupId;
      if (groupId) return { groupId };
      if (noteTooLong) return 'note';
      dispatch(original ? lineEdited({ ...line, key: original.key }) : linesAdded([line]));
      return undefined;
    },
  };
}
