import { Camera as ExpoCamera } from 'expo-camera'
import type { Camera } from '@/ports'
import { pick, recoverPick, shrink } from './photos'
import Viewfinder from './Viewfinder'

const camera: Camera = {
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  Viewfinder,
  pick,
  recoverPick,
  shrink,
  // React Native's FormData streams a file from such a description, though its type asks for a Blob.
  toFormPart: async ({ uri }) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob,
}

export default camera
