import type { Place } from '@stamp/core/contract/till'
import { toString as drawQr } from 'qrcode'
import { currentLanguage, t } from '../../i18n'
import { PAPER } from '../../theme/art'
import { ART } from '../../theme/palettes'

const LONG_NAME = 30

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
  @page { margin: 16mm }
  body { margin: 0; text-align: center; overflow-wrap: anywhere; color: ${PAPER.ink}; font: 15pt system-ui, sans-serif }
  main { max-width: 165mm; margin: auto; overflow: hidden; border: 1mm solid; border-radius: 10mm }
  header, footer { padding: 9mm 12mm; text-wrap: balance }
  header { border-bottom: 1mm solid; background: ${ART.lime}; -webkit-print-color-adjust: exact; print-color-adjust: exact }
  footer { padding-top: 0 }
  h1 { margin: 0; font-size: ${merchantName.length > LONG_NAME ? 22 : 34}pt; font-weight: 800 }
  h2 { margin: 0; font-size: 22pt }
  p { margin: 2mm 0 0 }
  footer p { color: ${PAPER.muted} }
  svg { width: 120mm; max-width: 100%; margin-top: 2mm }
</style>
<main>
  <header><h1>${escaped(merchantName)}</h1><p>${escaped(branchName)}</p></header>
  ${qr}
  <footer><h2>${t('till.qr.call')}</h2><p>${t('till.qr.callHint')}</p></footer>
</main>
</html>`
}
