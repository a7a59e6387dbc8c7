import { configureStore } from '@reduxjs/toolkit'
import createSagaMiddleware from 'redux-saga'

import { createCalibrationRepository, createSongRepository } from '#core/storage/index.js'

import { rootReducer } from './reducers.js'
import { runRootSaga } from './sagas.js'

/** Creates the store and starts the sagas, which reach `services` and the repositories through `getContext`. */
export function startStore (services) {
  const sagaMiddleware = createSagaMiddleware({
    context: {
      ...services,
      songRepository: createSongRepository(services.fileSystem),
      calibrationRepository: createCalibrationRepository(services.fileSystem)
    }
  })
  const store = configureStore({ reducer: rootReducer, middleware: () => [sagaMiddleware] })
  return { store, rootTask: sagaMiddleware.run(runRootSaga) }
}
