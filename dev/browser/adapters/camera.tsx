import * as photos from '@/device/photos'
import Viewfinder from '@/device/Viewfinder'
import type { Camera } from '@/ports'
import { licencePhoto } from '../../pictures/samplePhotos'
import useHandset from '../useHandset'
import { photograph } from './samples'
import SampleViewfinder from './SampleViewfinder'

const camera: Camera = {
  requestPermission: async () => useHandset.getState().cameraAllowed,
  Viewfinder: (props) => (useHandset.getState().samplePhotos ? <SampleViewfinder {...props} /> : <Viewfinder {...props} />),
  pick: () => (useHandset.getState().samplePhotos ? photograph(licencePhoto(0, ['SAMPLE', 'DRIVER'])) : photos.pick()),
  recoverPick: photos.recoverPick,
  shrink: photos.shrink,
  toFormPart: async ({ uri }) => (await fetch(uri)).blob(),
}

export default camera
