import { useState } from 'react'

/**
 * TextInput props for a one-line value that the store trims and never leaves empty. While the field has focus
 * it shows exactly what is typed, and every keystroke is sent on, so that autosave covers an unfinished edit.
 * `maxLength` counts code points, unlike TextInput's own.
 */
export function useTextDraft (storedText, maxLength, onChangeText) {
  const [draft, setDraft] = useState(null)

  function changeText (typedText) {
    const text = Array.from(typedText).slice(0, maxLength).join('')
    const originalText = draft?.originalText ?? storedText
    setDraft({ text, originalText })
    // Otherwise clearing the field would store the last letter that was deleted.
    onChangeText(text.trim() === '' ? originalText : text)
  }

  return { value: draft?.text ?? storedText, onChangeText: changeText, onBlur: () => setDraft(null), enterKeyHint: 'done' }
}
