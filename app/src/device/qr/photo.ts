import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator'
import { Platform } from 'react-native'
import { discardFile } from '../files'
import type { Crop, Size } from './decode'

async function cutOut(photo: ImageRef, crop: Crop, size: Size, compress: number): Promise<Uint8Array> {
  const edit = ImageManipulator.manipulate(photo).crop(crop)
  // Android scales from four pixels at a time, so only halving averages out noise and moire.
  if (Platform.OS === 'android') {
    for (let width = crop.width >> 1; width > size.width; width >>= 1) edit.resize({ width })
  }
  const part = await edit.resize(size).renderAsync()
  const saved = await part.saveAsync({ format: SaveFormat.JPEG, compress, base64: true })
  part.release()
  edit.release()
  discardFile(saved.uri)
  return Uint8Array.from(atob(saved.base64 ?? ''), (character) => character.charCodeAt(0))
}

/** Reads the QR code in a photo and then deletes the photo, which shows a customer's code. */
export async function readPhoto(uri: string): Promise<string | null> {
  const { JPEG_QUALITY, readQrInPhoto } = await import('./decode')
  const opening = ImageManipulator.manipulate(uri)
  const photo = await opening.renderAsync()
  try {
    const { width, height } = photo
    return await readQrInPhoto({
      width,
      height,
      cutOut: (crop, size) => cutOut(photo, crop, size, JPEG_QUALITY),
    })
  } finally {
    photo.release()
    opening.release()
    discardFile(uri)
  }
}
