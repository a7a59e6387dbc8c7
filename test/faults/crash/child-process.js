// The child process of a crash test. It launches the app, runs one activity and sends itself SIGKILL at the given
// crash point, or after the activity if that point never comes. Each report is one JSON line on standard output.
import { writeSync } from 'node:fs'
import { isDeepStrictEqual } from 'node:util'

import { createTestPhone, launchTestApp } from '#test/support/test-app.js'
import { openStudio } from '#test/support/user-actions.js'

import { ACTIVITIES } from './activities.js'
import { observeCrashPoints } from './crash-points.js'

const { dataDirectory, songId, activityName, crashPoint, ...options } = JSON.parse(process.argv[2])

const report = (fields) => writeSync(process.stdout.fd, `${JSON.stringify(fields)}\n`)
const killProcess = () => process.kill(process.pid, 'SIGKILL')

const app = await launchTestApp(createTestPhone(dataDirectory))
await openStudio(app, { id: songId })
observeCrashPoints(app.services, (currentPoint) => {
  if (isDeepStrictEqual(currentPoint, crashPoint)) killProcess()
})
await ACTIVITIES[activityName](app, { ...options, report })
killProcess()
