// The phone frame and its controls, for a window that is wider than a phone.
import { uploadFile } from './browser-files.js'
import { connectToPhone } from './connection.js'

const connection = await connectToPhone('controls')
const phone = connection.createRemoteService('phone', [
  'configureDevice', 'setIsMicrophoneAllowed', 'lockScreen', 'unlockScreen', 'receiveCall', 'pressBack', 'openFileWithApp'
])

// By the name of the form's control.
const handlers = {
  route: ({ value, selectedOptions }) => phone.configureDevice({ route: { type: value, name: selectedOptions[0].text } }),
  freeSpace: ({ value }) => phone.configureDevice({ writableByteCount: Number(value) }),
  microphoneFile: async ({ files: [file] }) => file && phone.configureDevice({ microphonePath: (await uploadFile(file)).uri }),
  incomingFile: async ({ files: [file] }) => file && phone.openFileWithApp(await uploadFile(file)),
  microphoneAllowed: ({ checked }) => phone.setIsMicrophoneAllowed(checked),
  offline: ({ checked }) => document.querySelector('iframe').contentWindow.dispatchEvent(new Event(checked ? 'offline' : 'online')),
  locked: ({ checked }) => checked ? phone.lockScreen() : phone.unlockScreen(),
  call: () => phone.receiveCall(),
  back: () => phone.pressBack()
}

const workbench = document.getElementById('workbench').content
const controls = workbench.querySelector('form').elements

async function applyControl (control) {
  controls.error.value = ''
  try {
    await handlers[control.name](control)
  } catch (error) {
    controls.error.value = error.message
  }
}

for (const control of Object.keys(handlers).map((name) => controls[name])) {
  control.addEventListener(control.type === 'button' ? 'click' : 'change', () => applyControl(control))
}
// The phone outlives a reload of this page, so it is reset to what the controls show.
await Promise.all([controls.route, controls.freeSpace, controls.microphoneAllowed].map(applyControl))
document.getElementById('root').replaceChildren(workbench)
