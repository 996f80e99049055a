import type { Logger } from 'pino';
import type { CodeSender } from '../accounts/code-sender';
import type { Processor } from '../payments/processor';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Database } from './database';
import type { PushService } from './realtime/push';
import type { Realtime } from './realtime';

/** Everything that a service needs from outside, put together once at start-up. */
export type Context = Database & {
  config: Config;
  clock: Clock;
  log: Logger;
  realtime: Realtime;
  push: PushService;
  codeSender: CodeSender;
  /** Null until the operator gives keys. */
  processor: Processor | null;
};
