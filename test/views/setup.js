import { configure } from '@testing-library/react-native'

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)

// In fake time. The calibration's countdown is longer than the default of 1 s.
configure({ asyncUtilTimeout: 3000 })
