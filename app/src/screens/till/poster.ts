import type { Place } from '@stamp/core/contract/till'
import { toString as drawQr } from 'qrcode'
import { currentLanguage, t } from '../../i18n'
import { PAPER } from '../../theme/art'

const escaped = (text: string): string => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`)

/** A page for the counter that fits A4 and Letter, and needs nothing from the network. */
export async function posterHtml({ merchantName, branchName }: Place, link: string): Promise<string> {
  const qr = await drawQr(link, { type: 'svg', errorCorrectionLevel: 'Q', margin: 4 })
  return `<!doctype html>
<html lang="${currentLanguage()}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>${escaped(merchantName)}</title>
<style>
  @page { margin: 18mm }
  body { margin: 0; text-align: center; overflow-wrap: anywhere; color: ${PAPER.ink}; font: 16pt system-ui, sans-serif }
  h1 { margin: 8mm 0 2mm; font-size: 32pt; font-weight: 800 }
  h2 { margin: 0; font-size: 22pt }
  p { margin: 2mm 0; color: ${PAPER.muted} }
  svg { width: 120mm; max-width: 100%; margin: 4mm 0 }
</style>
<h1>${escaped(merchantName)}</h1>
<p>${escaped(branchName)}</p>
${qr}
<h2>${t('till.qr.call')}</h2>
<p>${t('till.qr.callHint')}</p>
</html>`
}
