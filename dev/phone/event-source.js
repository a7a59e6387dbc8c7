// The shape of the `appState`, `backButton` and `incomingFiles` services, with a way to emit their events.

export function createEventSource () {
  let listeners = []
  return {
    addListener (listener) {
      listeners = [listener, ...listeners]
      return () => { listeners = listeners.filter((other) => other !== listener) }
    },
    /** Calls the newest listener first and stops at one that returns true, as Android's Back does. */
    emitEvent: (event) => listeners.some((listener) => listener(event) === true)
  }
}
