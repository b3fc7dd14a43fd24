import { create } from 'zustand'
import { persist } from 'zustand/middleware'
import { type Handset, HANDSET_KEY, NEW_HANDSET } from '../handset'

const useHandset = create(persist<Handset>(() => NEW_HANDSET, { name: HANDSET_KEY }))

// Every tab is the same phone.
window.addEventListener('storage', ({ key }) => key === HANDSET_KEY && useHandset.persist.rehydrate())

const announceVisibility = (): boolean => document.dispatchEvent(new Event('visibilitychange'))

// On a phone, permissions change in the system's settings, and the app looks again when it comes back to the front.
useHandset.subscribe((now, before) => {
  if (now.locationAllowed !== before.locationAllowed || now.cameraAllowed !== before.cameraAllowed) {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true })
    announceVisibility()
    Reflect.deleteProperty(document, 'visibilityState')
    setTimeout(announceVisibility)
  }
})

export default useHandset
