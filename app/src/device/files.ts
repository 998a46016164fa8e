import { File } from 'expo-file-system'

/** Deletes a temporary file that a library wrote for us. */
export function discardFile(uri: string): void {
  new File(uri).delete()
}
