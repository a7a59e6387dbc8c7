// Keeps a song open in the store for as long as one of its pages is shown.
import { useLayoutEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { Navigate, Outlet, useParams } from 'react-router-native'

import { closeSong, openSong, selectOpenSongId, selectSong } from '#core/songs/index.js'

export function SongLayout () {
  const dispatch = useDispatch()
  const { songId } = useParams()
  const isAvailable = useSelector((state) => selectSong(state, songId)?.deletedAt === null)
  const isOpen = useSelector(selectOpenSongId) === songId

  useLayoutEffect(() => {
    if (!isAvailable) return
    dispatch(openSong(songId))
    return () => { dispatch(closeSong()) }
  }, [dispatch, songId, isAvailable])

  if (!isAvailable) return <Navigate to='/' replace />
  return isOpen && <Outlet />
}
