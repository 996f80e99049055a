import type { ReactNode } from 'react';
import * as parts from './deferredParts';

/** A phone has the whole app in one bundle, so nothing waits. */
export function deferred<Name extends keyof typeof parts>(
  name: Name,
  _fallback?: ReactNode,
): (typeof parts)[Name] {
  return parts[name];
}

export function prefetchDeferred(): void {}
