// Writes the app icons and launch images of both phones from one drawing: a wavering grey line, the sung
// pitch, and a stepped cyan line, the tuned pitch. Needs ffmpeg with librsvg. Usage: node dev/render-icons.js
import { execFileSync } from 'node:child_process'
import { readFileSync, writeFileSync } from 'node:fs'

const BACKGROUND_COLOR = '#0C0E10'

// On Android's 108-unit canvas, inside the central circle of 66 units that every launcher shows.
const LINES = [
  {
    color: '#8E959C',
    width: 2.2,
    path: 'M27 60C29.5 60 29.5 55 32.5 55S35.5 60 38.5 60C43 60 43 49.5 49 49.5C52 49.5 52 54 55 54S58 49.5 61 49.5C64 49.5 65.5 51.5 68 51.5C71.5 51.5 71 45.5 74.5 45.5S78 50 81 50'
  },
  {
    color: '#2EE6F0',
    width: 4,
    path: 'M28 68H39Q43 68 43 64V44Q43 40 47 40H61Q65 40 65 44V55Q65 59 69 59H80'
  }
]
// The part of the canvas that a launcher's mask shows.
const VIEW_BOX = '18 18 72 72'
const LAUNCH_MARK_POINTS = 192

const IOS_ASSETS_DIRECTORY = 'ios/Truetake/Images.xcassets'

function writePng (outputPath, { pixelSize, isOpaque }) {
  const background = isOpaque ? `<rect width="108" height="108" fill="${BACKGROUND_COLOR}"/>` : ''
  const lines = LINES.map(({ color, width, path }) =>
    `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`)
  const size = `width="${pixelSize}" height="${pixelSize}"`
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="${VIEW_BOX}">${background}${lines.join('')}</svg>`
  // The App Store rejects an icon with an alpha channel. librsvg's output is premultiplied, and a PNG is not.
  const filter = isOpaque ? 'format=rgb24' : 'unpremultiply=inplace=1,format=rgba'
  const inputArgs = ['-f', 'svg_pipe', '-frame_size', String(svg.length), '-i', '-']
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...inputArgs, '-vf', filter, outputPath], { input: svg })
}

function writeImageSet (name, { isOpaque, getPointSize }) {
  const directory = `${IOS_ASSETS_DIRECTORY}/${name}`
  const { images } = JSON.parse(readFileSync(`${directory}/Contents.json`, 'utf8'))
  for (const image of images) {
    writePng(`${directory}/${image.filename}`, { pixelSize: getPointSize(image) * parseInt(image.scale), isOpaque })
  }
}

function writeAndroidForeground () {
  const paths = LINES.map(({ color, width, path }) => `    <path
        android:pathData="${path}"
        android:strokeColor="${color}"
        android:strokeLineCap="round"
        android:strokeWidth="${width}" />`)
  writeFileSync('android/app/src/main/res/drawable/ic_launcher_foreground.xml', `<!-- Written by dev/render-icons.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
${paths.join('\n')}
</vector>
`)
}

writeImageSet('AppIcon.appiconset', { isOpaque: true, getPointSize: (image) => parseInt(image.size) })
writeImageSet('LaunchMark.imageset', { isOpaque: false, getPointSize: () => LAUNCH_MARK_POINTS })
writeAndroidForeground()
writePng('android/app/src/main/ic_launcher-playstore.png', { pixelSize: 512, isOpaque: true })
