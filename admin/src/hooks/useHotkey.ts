import { useEffect, useEffectEvent } from 'react'

/**
 * Acts on a key, except while the operator types or has a dialog open. ⌘ counts as Ctrl.
 * A key is named by its place, as in `KeyR` or `Ctrl+Enter`, so it works in a Russian layout too.
 */
const useHotkey = (hotkey: string, act: () => void): void => {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const pressed = `${event.ctrlKey || event.metaKey ? 'Ctrl+' : ''}${event.altKey ? 'Alt+' : ''}${event.code}`
    if (pressed === hotkey && !event.repeat && !(event.target as Element).closest('input, textarea, .MuiModal-root')) {
      // The focused control must not act on the key as well.
      event.preventDefault()
      event.stopPropagation()
      act()
    }
  })
  useEffect(() => {
    document.addEventListener('keydown', onKey, { capture: true })
    return () => document.removeEventListener('keydown', onKey, { capture: true })
  }, [])
}

export default useHotkey
