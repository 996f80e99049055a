export * from './errors';
export * from './events';
export * from './format';
export * from './geo';
export * from './group-code';
export * from './hours';
export * from './limits';
export * from './options';
export * from './order-status';
export * from './paying';
export * from './pricing';
export * from './search';
export * from './stamps';
export * from './status-notice';
export * from './typed-input';
export * from './vocabulary';
// Types only: the schemas themselves have their own entry, which keeps zod out of the app's first load.
export type * from './schemas';
export * from './test-cards';
