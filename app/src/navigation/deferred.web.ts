import { createElement, Suspense, use, type ComponentType, type ReactNode } from 'react';
import { Loading } from '../components/QueryState';

type Parts = typeof import('./deferredParts');

// One promise for every part, unlike React.lazy: once it has resolved, no later screen shows a spinner.
let loading: Promise<Parts> | undefined;

export function deferred(name: keyof Parts, fallback: ReactNode = createElement(Loading)): ComponentType {
  function Part(props: object): ReactNode {
    return createElement(use((loading ??= import('./deferredParts')))[name] as ComponentType, props);
  }
  return function Deferred(props) {
    return createElement(Suspense, { fallback }, createElement(Part, props));
  };
}
