// Empty room before and after the song, as shares of the view's width. It keeps the lane and note names off the first
// note, and the first and last trim handles away from the screen's edges, where Android takes a drag as Back.
export const START_MARGIN = 0.125
export const END_MARGIN = 0.06

/** The span of a view that shows the whole song. */
export function getWholeSongSpanMs (songLengthMs) {
  return songLengthMs / (1 - START_MARGIN - END_MARGIN)
}
