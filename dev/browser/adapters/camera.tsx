import * as photos from '@/device/photos'
import Viewfinder from '@/device/Viewfinder'
import type { Camera } from '@/ports'
import { licencePhoto } from '../../pictures/samplePhotos'
import useHandset from '../useHandset'
import { svgUrl, toStoredPhoto } from './images'
import SampleViewfinder from './SampleViewfinder'

const camera: Camera = {
  requestPermission: async () => useHandset.getState().cameraAllowed,
  Viewfinder: (props) => (useHandset.getState().samplePhotos ? <SampleViewfinder {...props} /> : <Viewfinder {...props} />),
  pick: () => (useHandset.getState().samplePhotos ? toStoredPhoto(svgUrl(licencePhoto(0, ['SAMPLE', 'DRIVER']))) : photos.pick()),
  recoverPick: photos.recoverPick,
  // A blob's address dies with the page, and a draft must survive a reload.
  shrink: async (photo) => toStoredPhoto((await photos.shrink(photo)).uri),
  toFormPart: async ({ uri }) => (await fetch(uri)).blob(),
}

export default camera
