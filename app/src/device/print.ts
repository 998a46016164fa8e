import { printAsync } from 'expo-print'

/** Opens the system's print dialog, which can also save or share a PDF. */
export async function printPage(html: string): Promise<void> {
  try {
    await printAsync({ html })
  } catch (error) {
    // iOS reports closing the dialog as an error.
    if (!String(error).includes('did not complete')) throw error
  }
}
