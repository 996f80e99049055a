import { ProcessorUnreachable } from '../../payments/processor';

const methodOf = { charge: 'charge', fetch: 'fetchCharge', refund: 'refund', void: 'reverse' };

/** The real adapter and sandbox, with timeouts that are reported at once and not waited for. */
export function faultyProcessor(adapter, sandbox) {
  const timeouts = Object.fromEntries(Object.values(methodOf).map((method) => [method, [] as string[]]));
  const onTheirWay: (() => Promise<unknown>)[] = [];

  const timingOut =
    (method) =>
    async (...request) => {
      const fault = timeouts[method].shift();
      if (!fault) return adapter[method](...request);
      if (fault === 'late') onTheirWay.push(() => adapter[method](...request));
      throw new ProcessorUnreachable('Timed out');
    };

  return {
    processor: {
      ...adapter,
      ...Object.fromEntries(Object.keys(timeouts).map((method) => [method, timingOut(method)])),
    },
    failNext(call, fault) {
      if (fault === 'timeout' || fault === 'late') timeouts[methodOf[call]].push(fault);
      else if (fault === 'hold') sandbox.holdNextPayment();
      else sandbox.failNext(call, fault);
    },
    /** Calls that timed out reach the processor after all, and nobody hears the answer. */
    deliverLateCalls: () => Promise.allSettled(onTheirWay.splice(0).map((call) => call())),
    recover() {
      for (const waiting of Object.values(timeouts)) waiting.length = 0;
      sandbox.clearFaults();
    },
  };
}
