import { createSelector } from '@reduxjs/toolkit'

import { isTakeUsable, selectHeardSegments, selectTakes } from '#core/takes/index.js'

export const selectExport = (state) => state.exports
export const selectIsExporting = (state) => state.exports.status === 'exporting'

/** Why the open song cannot be exported with the current options: "noTakes", "noAudibleTakes", or null if it can. */
export function selectExportObstacle (state) {
  if (!selectTakes(state).some(isTakeUsable)) return 'noTakes'
  if (selectExport(state).content === 'vocal' && selectHeardSegments(state).length === 0) return 'noAudibleTakes'
  return null
}

/** The audible takes without a ready render, which a vocal export includes raw. */
export const selectUntunedTakes = createSelector([selectTakes, selectHeardSegments], (takes, segments) =>
  takes.filter((take) => take.tune.renderState !== 'ready' && segments.some((segment) => segment.take === take))
)

export const selectIsRenderPending = (state) => selectUntunedTakes(state).some(({ tune }) => tune.renderState === 'rendering')
