import { focusManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'

const useForeground = (): boolean => useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused())

export default useForeground
