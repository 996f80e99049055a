import type { Ordered } from '../../../api/editor';
import { showToast } from '../../../components/toast';
import { useI18n } from '../../../locales';
import { usePutInOrder } from '../../../queries/editor';

type Reordering<Entry> = { ordered: Entry[]; move: (entry: Entry, step: number) => void };

/** A move shows at once, and goes back if it cannot be saved. */
export function useReordering<Entry extends { id: string }>(
  collection: Ordered,
  saved: Entry[],
): Reordering<Entry> {
  const { errorText } = useI18n();
  const { mutate, isPending, variables } = usePutInOrder(collection);
  const ordered = isPending ? variables.flatMap((id) => saved.find((entry) => entry.id === id) ?? []) : saved;
  const move = (entry: Entry, step: number): void => {
    const ids = ordered.filter((other) => other !== entry).map(({ id }) => id);
    ids.splice(ordered.indexOf(entry) + step, 0, entry.id);
    mutate(ids, { onError: (error) => showToast({ kind: 'error', message: errorText(error) }) });
  };
  return { ordered, move };
}
