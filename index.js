import { AppRegistry } from 'react-native'

import { createDeviceServices } from '#services/index.js'

import { createApp } from './src/app.js'

const App = createApp(createDeviceServices())

AppRegistry.registerComponent('Truetake', () => App)
