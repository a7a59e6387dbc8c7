import { readFileSync } from 'node:fs'
import path from 'node:path'

import { Language, Parser } from 'web-tree-sitter'

import { findCaptures, findFiles, findMissingPaths, readText, resolvePath } from './project-files.js'

describe('Objective-C syntax', () => {
  let parser

  beforeAll(async () => {
    await Parser.init()
    const grammar = readFileSync(resolvePath('node_modules/tree-sitter-objc/tree-sitter-objc.wasm'))
    parser = new Parser().setLanguage(await Language.load(new Uint8Array(grammar)))
  })

  test.each(findFiles('engine/platform/ios', /\.m$/))('%s is valid', (filePath) => {
    expect(parser.parse(readText(filePath)).rootNode.hasError).toBe(false)
  })

  test('an unclosed message is invalid', () => {
    expect(parser.parse('void run(void) { [session setActive:YES; }').rootNode.hasError).toBe(true)
  })
})

describe('CocoaPods', () => {
  const podfile = readText('ios/Podfile')
  const podspec = readText('engine/TruetakeEngine.podspec')
  const coreCmake = readText('engine/core.cmake')
  const searchPaths = findCaptures(podspec, /%w\[(.+?)]/g).flatMap((list) => list.split(' '))
    .map((searchPath) => path.join('engine', searchPath))

  test('the Podfile names only files that exist', () => {
    const scriptPaths = findCaptures(podfile, /require_relative '(.+)'/g).map((script) => `ios/${script}.rb`)
    const [, podName, podDirectory] = podfile.match(/pod '(\w+)', path: '(.+)'/)
    expect(findMissingPaths([...scriptPaths, `ios/${podDirectory}/${podName}.podspec`])).toEqual([])
  })

  test('the Podfile sets up the microphone permission alone', () => {
    expect(podfile).toContain("setup_permissions(['Microphone'])")
  })

  test('the podspec names only directories that exist', () => {
    const sourceDirectories = findCaptures(podspec, /'([\w/-]+)\/\*/g).map((directory) => `engine/${directory}`)
    expect(findMissingPaths([...sourceDirectories, ...searchPaths])).toEqual([])
  })

  test('the podspec searches the same packages as core.cmake', () => {
    const expectedPaths = findCaptures(coreCmake, /\{NODE_MODULES_DIRECTORY}\/([^\s)]+)/g).map((name) => `node_modules/${name}`)
    expect(searchPaths.filter((searchPath) => searchPath.startsWith('node_modules'))).toEqual(expectedPaths)
  })

  test('the podspec has the floating-point flags of core.cmake', () => {
    const flagPattern = /[ '](-f(?:fp|no)-[\w=-]+)/g
    expect(findCaptures(podspec, flagPattern)).toEqual(findCaptures(coreCmake, flagPattern))
  })
})
