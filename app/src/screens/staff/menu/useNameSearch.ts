import { createSearch } from '@burger/domain';
import { useMemo, useState } from 'react';

type Search<Named> = { query: string; setQuery: (query: string) => void; matches: Named[] };

export function useNameSearch<Named extends { nameAr: string; nameEn: string }>(
  records: Named[],
): Search<Named> {
  const [query, setQuery] = useState('');
  const search = useMemo(() => createSearch(records, ({ nameAr, nameEn }) => [nameAr, nameEn]), [records]);
  return { query, setQuery, matches: search(query) };
}
