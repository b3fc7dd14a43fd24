import { CAR_SIDES } from '@hvilina/types/driver'
import { type ReactElement, useImperativeHandle } from 'react'
import { create } from 'zustand'
import type { ViewfinderProps } from '@/ports'
import { carPhoto, selfiePhoto } from '../../pictures/samplePhotos'
import { svgUrl, toStoredPhoto } from './images'

const useCarShots = create(() => 0)

/** The front camera sees a face. The back one sees a car, from the next side after each shot. */
const SampleViewfinder = ({ ref, facing, onReady }: ViewfinderProps): ReactElement => {
  const shots = useCarShots()
  const scene = facing === 'front' ? selfiePhoto(0) : carPhoto(CAR_SIDES[shots % CAR_SIDES.length] ?? 'front')

  useImperativeHandle(ref, () => ({
    take: async () => {
      const photo = await toStoredPhoto(svgUrl(scene))
      useCarShots.setState(facing === 'back' ? shots + 1 : shots)
      return photo
    },
  }))

  return <img className="viewfinder" src={svgUrl(scene)} alt="" onLoad={onReady} />
}

export default SampleViewfinder
