import { NIL as NIL_UUID, v5 as hashName } from 'uuid'

const DEFAULT_NAMES = {
  speaker: 'Phone speaker',
  wired: 'Wired headphones',
  bluetooth: 'Bluetooth headphones',
  other: 'External output'
}

export const ROUTE_TYPES = Object.keys(DEFAULT_NAMES)

/** Describes a route that the engine reports. Latency depends on both the phone and the headset, so the key hashes both. */
export function describeRoute ({ type, name }, modelId) {
  // The system's name for a built-in output or a cable is the name of the phone or of its socket.
  const hasOwnName = (type === 'bluetooth' || type === 'other') && name !== ''
  return {
    routeKey: `${type}-${hashName(`${modelId}\n${name}`, NIL_UUID).slice(0, 8)}`,
    routeType: type,
    displayName: hasOwnName ? name : DEFAULT_NAMES[type]
  }
}

export function hasHeadphones ({ routeType }) {
  return routeType === 'wired' || routeType === 'bluetooth'
}
