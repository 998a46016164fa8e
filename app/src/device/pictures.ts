import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { discardFile } from './files'

const LONGEST_SIDE = 1024
const JPEG_QUALITY = 0.9

/** Opens the system's picker, which needs no permission. Null when the user backs out. */
export async function pickPicture(): Promise<{ uri: string; mimeType?: string } | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
  })
  return assets?.[0] ?? null
}

/** A small JPEG, since the server reads no HEIC. A PNG stays one, or its clear parts would turn black. */
export async function pictureBytes(picked: {
  uri: string
  mimeType?: string
}): Promise<Uint8Array<ArrayBuffer>> {
  const edit = ImageManipulator.manipulate(picked.uri)
  const whole = await edit.renderAsync()
  const { width, height } = whole
  if (Math.max(width, height) > LONGEST_SIDE) {
    edit.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE })
  }
  const small = await edit.renderAsync()
  const format = picked.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG
  const saved = await small.saveAsync({ format, compress: JPEG_QUALITY, base64: true })
  for (const held of [small, whole, edit]) held.release()
  discardFile(saved.uri)
  return Uint8Array.from(atob(saved.base64 ?? ''), (character) => character.charCodeAt(0))
}
