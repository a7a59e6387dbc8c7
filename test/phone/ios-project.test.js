import { readFileSync } from 'node:fs'
import path from 'node:path'

import { parse as parseXcodeProject } from '@bacons/xcode/json'
import plist from 'plist'

import { findCaptures, findFiles, findMissingPaths, readJson, readText, resolvePath } from './project-files.js'

const ASSETS_DIRECTORY = 'ios/Truetake/Images.xcassets'

const infoPlist = plist.parse(readText('ios/Truetake/Info.plist'))
const { objects } = parseXcodeProject(readText('ios/Truetake.xcodeproj/project.pbxproj'))
const fontPaths = findFiles('assets/fonts', /\.otf$/)

function findObjects (isa) {
  return Object.values(objects).filter((object) => object.isa === isa)
}

function getBuildPhasePaths (isa) {
  return findObjects(isa)[0].files.map((id) => path.join('ios', objects[objects[id].fileRef].path)).sort()
}

describe('the Xcode project', () => {
  const targetConfigurations = findObjects('XCBuildConfiguration').filter(({ buildSettings }) => buildSettings.PRODUCT_NAME)

  test('compiles every Swift file', () => {
    expect(getBuildPhasePaths('PBXSourcesBuildPhase')).toEqual(findFiles('ios/Truetake', /\.swift$/).sort())
  })

  test('bundles the fonts, the asset catalogue and the privacy manifest', () => {
    const expectedPaths = [...fontPaths, ASSETS_DIRECTORY, 'ios/Truetake/PrivacyInfo.xcprivacy']
    expect(getBuildPhasePaths('PBXResourcesBuildPhase')).toEqual(expectedPaths.sort())
  })

  test('names only files that exist, apart from those that CocoaPods generates', () => {
    const paths = findObjects('PBXFileReference')
      .filter((file) => file.sourceTree === '<group>' && !file.path.startsWith('Target Support Files'))
      .map((file) => file.path)
    const settingPaths = targetConfigurations
      .flatMap(({ buildSettings }) => [buildSettings.INFOPLIST_FILE, buildSettings.SWIFT_OBJC_BRIDGING_HEADER])
    expect(findMissingPaths([...paths, ...settingPaths].map((filePath) => `ios/${filePath}`))).toEqual([])
  })

  test('has the version of package.json in Debug and Release', () => {
    const { version } = readJson('package.json')
    expect(targetConfigurations.map(({ buildSettings }) => buildSettings.MARKETING_VERSION)).toEqual([version, version])
  })

  test('contains every target of its scheme', () => {
    const scheme = readText('ios/Truetake.xcodeproj/xcshareddata/xcschemes/Truetake.xcscheme')
    const targetNames = findCaptures(scheme, /BlueprintIdentifier = "(\w+)"/g).map((id) => objects[id]?.name)
    expect(new Set(targetNames)).toEqual(new Set(['Truetake']))
  })
})

describe('Info.plist', () => {
  test('lists the fonts of the app and of the icon set', () => {
    const iconFontPaths = findFiles('node_modules/@react-native-vector-icons/material-design-icons/fonts', /\.ttf$/)
    const expectedNames = [...fontPaths, ...iconFontPaths].map((fontPath) => path.basename(fontPath))
    expect(infoPlist.UIAppFonts).toEqual(expectedNames.sort())
  })

  test.each(['NSMicrophoneUsageDescription', 'NSPhotoLibraryUsageDescription'])('has a text for %s', (key) => {
    expect(infoPlist[key]).toMatch(/^Truetake /)
  })

  test('names a scene delegate that starts the registered component', () => {
    const [scene] = infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication
    const className = scene.UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '')
    expect(readText(`ios/Truetake/${className}.swift`)).toContain(`withModuleName: "${readJson('app.json').name}"`)
  })

  test('opens audio files as copies, which the app may move', () => {
    expect(infoPlist).toMatchObject({
      CFBundleDocumentTypes: [{ LSItemContentTypes: ['public.audio'] }],
      LSSupportsOpeningDocumentsInPlace: false
    })
  })

  test('names launch screen assets that exist', () => {
    const { UIColorName, UIImageName } = infoPlist.UILaunchScreen
    const imageDirectory = `${ASSETS_DIRECTORY}/${UIImageName}.imageset`
    const imagePaths = readJson(`${imageDirectory}/Contents.json`).images.map(({ filename }) => `${imageDirectory}/${filename}`)
    expect(findMissingPaths([`${ASSETS_DIRECTORY}/${UIColorName}.colorset`, ...imagePaths])).toEqual([])
  })
})

test('the privacy manifest gives a reason for each restricted interface', () => {
  const entries = plist.parse(readText('ios/Truetake/PrivacyInfo.xcprivacy')).NSPrivacyAccessedAPITypes
    .map((entry) => [entry.NSPrivacyAccessedAPIType, entry.NSPrivacyAccessedAPITypeReasons])
  expect(Object.fromEntries(entries)).toEqual({
    NSPrivacyAccessedAPICategoryDiskSpace: expect.arrayContaining(['E174.1']),
    NSPrivacyAccessedAPICategoryFileTimestamp: expect.arrayContaining(['C617.1']),
    NSPrivacyAccessedAPICategorySystemBootTime: expect.arrayContaining(['35F9.1']),
    NSPrivacyAccessedAPICategoryUserDefaults: expect.arrayContaining(['CA92.1'])
  })
})

describe('the app icon', () => {
  const iconDirectory = `${ASSETS_DIRECTORY}/AppIcon.appiconset`
  const PNG_COLOR_TYPE_RGB = 2

  test.each(readJson(`${iconDirectory}/Contents.json`).images)('$filename has its size and no alpha channel', (image) => {
    const bytes = readFileSync(resolvePath(`${iconDirectory}/${image.filename}`))
    const expectedSize = parseInt(image.size) * parseInt(image.scale)
    expect({ width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20), colorType: bytes[25] })
      .toEqual({ width: expectedSize, height: expectedSize, colorType: PNG_COLOR_TYPE_RGB })
  })
})
