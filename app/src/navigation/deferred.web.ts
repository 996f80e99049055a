import { SECOND } from '@burger/domain';
import { createElement, Suspense, use, type ComponentType, type ReactNode } from 'react';
import { Loading } from '../components/QueryState';

type Parts = typeof import('./deferredParts');

const RETRY_AFTER = 2 * SECOND;

/** Outlasts a dropped connection, but not a chunk that the server no longer has. */
async function fetchParts(retries = 5): Promise<Parts> {
  try {
    return await import('./deferredParts');
  } catch (error) {
    if (retries === 0) throw error;
    await new Promise((resolve) => setTimeout(resolve, RETRY_AFTER));
    return fetchParts(navigator.onLine ? retries - 1 : retries);
  }
}

// One promise for every part, unlike React.lazy: once it has resolved, no later screen shows a spinner.
let loading: Promise<Parts> | undefined;

/** Starts the download before a part is needed. If it fails, the part asks again. */
export function prefetchDeferred(): void {
  (loading ??= fetchParts()).catch(() => (loading = undefined));
}

export function deferred(name: keyof Parts, fallback: ReactNode = createElement(Loading)): ComponentType {
  function Part(props: object): ReactNode {
    return createElement(use((loading ??= fetchParts()))[name] as ComponentType, props);
  }
  return function Deferred(props) {
    return createElement(Suspense, { fallback }, createElement(Part, props));
  };
}
