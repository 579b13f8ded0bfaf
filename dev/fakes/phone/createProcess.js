const SYNC_MEMBER_PATTERN =
  /^on[A-Z]|View$|^(createUuid|getLocales|isForeground|getUri)$/;

const createPendingPromise = () => new Promise(() => {});

/** One run of the app. After `kill`, its services have no effect and never settle. */
export function createProcess(store) {
  let isAlive = true;

  function guardFunction(member) {
    return async (...args) => {
      if (!isAlive) return createPendingPromise();
      try {
        return await member(...args);
      } finally {
        if (!isAlive) await createPendingPromise();
      }
    };
  }

  return {
    commandHandler: null,
    kill() {
      isAlive = false;
    },

    /** Calls `listener(value)` when the phone's `state[key]` changes. */
    subscribe: (key, listener) =>
      store.subscribe((state, previousState) => {
        if (isAlive && state[key] !== previousState[key]) {
          listener(state[key]);
        }
      }),

    /** Ties a service's commands and queries to this process, and makes them async. */
    guardService: (service) =>
      Object.fromEntries(
        Object.entries(service).map(([name, member]) => [
          name,
          typeof member === "function" && !SYNC_MEMBER_PATTERN.test(name)
            ? guardFunction(member)
            : member,
        ]),
      ),
  };
}
