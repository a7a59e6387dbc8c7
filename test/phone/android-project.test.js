import path from 'node:path'

import { findCaptures, findFiles, findMissingPaths, readJson, readText, readXml } from './project-files.js'

const MAIN_DIRECTORY = 'android/app/src/main'
const KOTLIN_DIRECTORY = `${MAIN_DIRECTORY}/java/app/truetake`

const xmlPaths = findFiles('android/app/src', /\.xml$/)
const [application] = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`).manifest[0].application
const [activity] = application.activity
const appGradle = readText('android/app/build.gradle')

test.each(xmlPaths)('%s is well formed', (xmlPath) => {
  expect(() => readXml(xmlPath)).not.toThrow()
})

test('every resource that an XML file names is defined', () => {
  const allXml = xmlPaths.map(readText).join()
  const definedNames = [
    ...findCaptures(xmlPaths.join(), /res\/([\w/-]+)\.xml/g).map((name) => name.replace(/-\w+/, '')),
    ...[...allXml.matchAll(/<(color|string|style) name="(\w+)"/g)].map(([, type, name]) => `${type}/${name}`)
  ]
  expect(definedNames).toEqual(expect.arrayContaining(findCaptures(allXml, /@(\w+\/\w+)/g)))
})

test('the icon is adaptive and has a monochrome layer', () => {
  const [icon] = readXml(`${MAIN_DIRECTORY}/res/mipmap-anydpi/ic_launcher.xml`)['adaptive-icon']
  expect(Object.keys(icon)).toEqual(expect.arrayContaining(['background', 'foreground', 'monochrome']))
})

test('the activity starts the registered component', () => {
  expect(readText(`${KOTLIN_DIRECTORY}/MainActivity.kt`)).toContain(`String = "${readJson('app.json').name}"`)
})

describe('the manifest', () => {
  test('names only classes that exist', () => {
    const classPaths = [application, activity].map((element) => `${KOTLIN_DIRECTORY}/${element['android:name'].slice(1)}.kt`)
    expect(findMissingPaths(classPaths)).toEqual([])
  })

  test('turns backup off', () => {
    expect(application).toMatchObject({ 'android:allowBackup': 'false', 'android:dataExtractionRules': expect.any(String) })
  })

  test.each(['VIEW', 'SEND'])('accepts audio through a %s intent', (action) => {
    expect(activity['intent-filter']).toContainEqual({
      action: [{ 'android:name': `android.intent.action.${action}` }],
      category: [{ 'android:name': 'android.intent.category.DEFAULT' }],
      data: [expect.objectContaining({ 'android:mimeType': 'audio/*' })]
    })
  })
})

describe('the Gradle and CMake files', () => {
  test('name only paths that exist', () => {
    const cmakeDirectory = `${MAIN_DIRECTORY}/jni`
    const [engineDirectory] = findCaptures(readText(`${cmakeDirectory}/CMakeLists.txt`), /add_subdirectory\((\S+)/g)
    expect(findMissingPaths([
      ...findCaptures(readText('android/settings.gradle'), /includeBuild\(.(.+?).\)/g).map((name) => `android/${name}`),
      ...findCaptures(appGradle, /(?:path|srcDir) "(.+)"/g).map((name) => `android/app/${name}`),
      path.join(cmakeDirectory, engineDirectory, 'CMakeLists.txt')
    ])).toEqual([])
  })

  test('have the version of package.json', () => {
    expect(appGradle).toContain(`versionName "${readJson('package.json').version}"`)
  })

  test("leave React Native's OnLoad.cpp in use", () => {
    expect(findFiles(`${MAIN_DIRECTORY}/jni`, /\.cpp$/)).toEqual([])
  })
})

// JNI finds methods by name at run time, so no compiler checks these.
describe('the JNI bridge', () => {
  const kotlinSource = readText(`${KOTLIN_DIRECTORY}/EngineBridge.kt`)
  const cppSource = readText('engine/platform/android/kotlin-bridge.cpp')

  test.each([
    ['C++ calls', /@JvmStatic fun (\w+)/g, /getStaticMethod<.+>\("(\w+)"\)/g],
    ['Kotlin calls', /@JvmStatic external fun (\w+)/g, /makeNativeMethod\("(\w+)"/g]
  ])('has the same names on both sides for the methods that %s', (_, kotlinPattern, cppPattern) => {
    const kotlinNames = findCaptures(kotlinSource, kotlinPattern).sort()
    expect(kotlinNames).not.toEqual([])
    expect(findCaptures(cppSource, cppPattern).sort()).toEqual(kotlinNames)
  })
})
