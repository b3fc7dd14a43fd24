import { create } from 'zustand'
import { persist } from 'zustand/middleware'
import { type Handset, HANDSET_KEY, NEW_HANDSET } from '../handset'

const useHandset = create(persist<Handset>(() => NEW_HANDSET, { name: HANDSET_KEY }))

// Every tab is the same phone.
window.addEventListener('storage', ({ key }) => key === HANDSET_KEY && useHandset.persist.rehydrate())

export default useHandset
