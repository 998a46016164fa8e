const FRAME_ID = 'page-to-print'

/** expo-print would print the app's own screen, so the page goes into a hidden frame. */
export async function printPage(html: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove()
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    srcdoc: html,
    ariaHidden: 'true',
  })
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden'
  await new Promise((loaded) => {
    frame.onload = loaded
    document.body.append(frame)
  })
  frame.contentWindow?.print()
}
