// React Native's AbortSignal lacks three members that ky uses. Without `any`, a timeout leaves the
// request running; ky detects it at import time. The retry delay uses the other two.

function createAbortError(): Error {
  return Object.assign(new Error('The operation was aborted'), { name: 'AbortError' });
}

function combineSignals(signals: AbortSignal[]): AbortSignal {
  const controller = new AbortController();
  for (const signal of signals) {
    if (signal.aborted) controller.abort();
    else signal.addEventListener('abort', () => controller.abort());
  }
  return controller.signal;
}

Object.assign(AbortSignal, { any: combineSignals });

Object.defineProperties(AbortSignal.prototype, {
  reason: {
    configurable: true,
    get(this: AbortSignal): Error | undefined {
      return this.aborted ? createAbortError() : undefined;
    },
  },
  throwIfAborted: {
    configurable: true,
    value(this: AbortSignal): void {
      if (this.aborted) throw createAbortError();
    },
  },
});

export {};
