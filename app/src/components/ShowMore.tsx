import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorBanner } from './Banner';
import { PillButton } from './PillButton';
import { Column } from './Stack';

/** Loads a paged list's next page, for as long as it has one. */
export function ShowMore({ query, label }: { query: UseInfiniteQueryResult; label: string }): ReactNode {
  if (!query.hasNextPage) return null;
  return (
    <Column gap="sm">
      {query.isFetchNextPageError && <ErrorBanner error={query.error} />}
      <PillButton
        variant="secondary"
        label={label}
        loading={query.isFetchingNextPage}
        onPress={() => void query.fetchNextPage()}
      />
    </Column>
  );
}
