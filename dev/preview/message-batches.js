// The preview's wire format: each WebSocket frame is a MessagePack array of messages.
// A launch makes three file calls for each song, and a frame for each would cost more than the calls do.
import { decode, encode } from '@msgpack/msgpack'

export const encodeBatch = (messages) => encode(messages, { ignoreUndefined: true })
export const decodeBatch = decode

/** Returns a function that queues a message. `scheduleFlush` decides when the queue is sent. */
export function createBatchSender (socket, scheduleFlush) {
  const messages = []
  return (message) => {
    if (messages.length === 0) scheduleFlush(() => socket.send(encodeBatch(messages.splice(0))))
    messages.push(message)
  }
}
