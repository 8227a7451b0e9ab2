/** getState and subscribe are the arguments of useSyncExternalStore. */
interface Store<State> {
  getState: () => State;
  setState: (state: State) => void;
  subscribe: (listener: () => void) => () => void;
}

export function createStore<State>(initialState: State): Store<State> {
  const listeners = new Set<() => void>();
  let state = initialState;
  return {
    getState: () => state,
    setState: (nextState) => {
      if (nextState === state) return;
      state = nextState;
      listeners.forEach((listener) => listener());
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
