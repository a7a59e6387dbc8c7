import { createTestEngine } from '#test/support/test-engine.js'

test('rejects a method that is not in the command table', async () => {
  await expect(createTestEngine().callCommand('unknownMethod', [])).rejects.toMatchObject({
    code: 'INVALID_ARGUMENT',
    message: 'method "unknownMethod" is not in the command table'
  })
})
