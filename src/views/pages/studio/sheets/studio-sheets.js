// Slides one of the Studio's sheets up from the bottom. It renders inline, because a native modal would cover
// the snackbars and can freeze iOS when a picker follows it.
import { Keyboard, Pressable, StyleSheet } from 'react-native'
import Modal from 'react-native-modal'
import { useReducedMotion } from 'react-native-reanimated'

import { TRANSITION_MS, colors } from '#styles/index.js'
import { useBackButton } from '#views/hooks/use-back-button.js'

import { MixSheet } from './mix-sheet.js'
import { TakeListSheet } from './take-list-sheet.js'
import { TakeSheet } from './take-sheet.js'
import { TempoSheet } from './tempo-sheet.js'
import { TuneSheet } from './tune-sheet.js'

const SHEETS = { mix: MixSheet, take: TakeSheet, takeList: TakeListSheet, tempo: TempoSheet, tune: TuneSheet }

const styles = StyleSheet.create({
  modal: { margin: 0, justifyContent: 'flex-end' },
  backdrop: { flex: 1, backgroundColor: colors.backdrop }
})

export function StudioSheets ({ name, isOpen, onTakePress, onClose }) {
  const SheetContent = SHEETS[name]
  // The modal takes a duration of 0 to mean its default.
  const durationMs = useReducedMotion() ? 1 : TRANSITION_MS.geometry
  useBackButton(onClose, isOpen)
  return (
    <Modal
      isVisible={isOpen}
      coverScreen={false}
      style={styles.modal}
      customBackdrop={<Pressable aria-hidden style={styles.backdrop} onPress={onClose} />}
      backdropOpacity={1}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      onModalWillShow={() => Keyboard.dismiss()}
      onModalWillHide={() => Keyboard.dismiss()}
    >
      <SheetContent onTakePress={onTakePress} onClose={onClose} />
    </Modal>
  )
}
