// Usage: node dev/update-licences.js
// Rewrites assets/licences.json, which the Licences page shows. Run it after changing a dependency.
import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync, readdirSync, writeFileSync } from 'node:fs'

import { PROJECT_DIRECTORY } from './engine/build-addon.js'

const AUDIO_SOURCES = 'node_modules/react-native-audio-api/common/cpp/audioapi'

const readText = (filePath) => readFileSync(filePath, 'utf8')

// Licence files are wrapped for a terminal; the page wraps them for the phone.
function unwrapLines (text) {
  return text.replace(/^[ \t]*\*?[ \t]*|[-=]{5,}|\r/gm, '').replace(/(?<=\S) *\n(?=[^\s-])/g, ' ').replace(/\n{3,}/g, '\n\n').trim()
}

function readExcerpt (filePath, pattern) {
  return readText(filePath).match(pattern)[0]
}

function listBundledPackageDirectories () {
  mkdirSync('build/licences', { recursive: true })
  execFileSync('npx', [
    'react-native', 'bundle', '--platform', 'android', '--dev', 'false', '--minify', 'false', '--entry-file', 'index.js',
    '--bundle-output', 'build/licences/bundle.js', '--sourcemap-output', 'build/licences/bundle.map'
  ], { stdio: 'inherit' })
  const { sources } = JSON.parse(readText('build/licences/bundle.map'))
  return [...new Set(sources.flatMap((source) => source.match(/.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? []))]
}

function describePackage (directory) {
  const { name, license } = JSON.parse(readText(`${directory}/package.json`))
  const licenceFileName = readdirSync(directory).find((fileName) => /^licen[cs]e/i.test(fileName))
  return { name, licence: license, text: licenceFileName && readText(`${directory}/${licenceFileName}`) }
}

function listNativeLibraries () {
  return [
    { name: 'Commit Mono', licence: 'OFL-1.1', text: readText('assets/fonts/CommitMono-LICENSE.txt') },
    { name: 'Departure Mono', licence: 'OFL-1.1', text: readText('assets/fonts/DepartureMono-LICENSE.txt') },
    { name: 'miniaudio', licence: 'MIT-0', text: readExcerpt(`${AUDIO_SOURCES}/libs/miniaudio/miniaudio.h`, /Copyright \d+ David Reid[^*]+/) },
    { name: 'miniz', licence: 'MIT', text: readText('node_modules/miniz.c/LICENSE') },
    { name: 'PFFFT', licence: 'FFTPACK', text: readExcerpt(`${AUDIO_SOURCES}/libs/pffft/pffft.c`, /Copyright.+?WITH THE\s+SOFTWARE\./s) },
    { name: 'r8brain-free-src', licence: 'MIT', text: readExcerpt(`${AUDIO_SOURCES}/dsp/r8brain/r8bbase.h`, /The MIT License.+?Voxengo"/s) },
    { name: 'Hermes', licence: 'MIT' },
    { name: 'Material Design Icons', licence: 'Apache-2.0' },
    { name: 'Oboe', licence: 'Apache-2.0' },
    { name: 'Skia', licence: 'BSD-3-Clause' }
  ]
}

process.chdir(PROJECT_DIRECTORY)
const librariesByName = new Map([...listBundledPackageDirectories().map(describePackage), ...listNativeLibraries()].map((library) => [library.name, library]))
const licences = [...librariesByName.values()]
  .sort((first, second) => first.name.localeCompare(second.name, 'en'))
  .map(({ name, licence, text }) => ({ name, licence, text: text ? unwrapLines(text) : `Used under the terms at https://spdx.org/licenses/${licence}.html` }))
writeFileSync('assets/licences.json', `${JSON.stringify(licences, null, 2)}\n`)
