/** Returns a function that runs async operations one at a time, in order, and resolves as its operation does. */
export function createSerialQueue () {
  let lastOperation = Promise.resolve()
  return (operation) => {
    lastOperation = lastOperation.then(operation, operation)
    return lastOperation
  }
}
