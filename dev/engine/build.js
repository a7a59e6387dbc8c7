// Builds the addon if it is stale. `npm test` runs this first.
import { buildAddon } from './build-addon.js'

buildAddon()
