import type * as Phone from './otherTabs';
import { scoped } from './storage';

export const onSavedElsewhere: typeof Phone.onSavedElsewhere = (key, listener, signal) =>
  window.addEventListener('storage', (event) => event.key === scoped(key) && listener(), { signal });

export const onTabFocus: typeof Phone.onTabFocus = (listener, signal) =>
  window.addEventListener('focus', listener, { signal });
