import { CameraView } from 'expo-camera'
import { type ReactElement, useImperativeHandle, useRef } from 'react'
import { StyleSheet } from 'react-native'
import type { ViewfinderProps } from '@/ports'

const Viewfinder = ({ ref, facing, onReady }: ViewfinderProps): ReactElement => {
  const camera = useRef<CameraView>(null)
  useImperativeHandle(ref, () => ({
    take: () => camera.current?.takePictureAsync() ?? Promise.reject(new Error('The camera is closed')),
  }), [])
  return <CameraView ref={camera} facing={facing} onCameraReady={onReady} style={styles.camera} />
}

const styles = StyleSheet.create({
  camera: { flex: 1 },
})

export default Viewfinder
