function tidy(typed: string): string {
  return typed.normalize('NFKC').trim().replace('−', '-')
}

/** Reads `1200`, `1,200`, `1.200` and `1 200` alike. NaN for anything else, such as `1.5`. */
export function parseWholeNumber(typed: string): number {
  const text = tidy(typed)
  const isWhole = /^[+-]?(\d+|[1-9]\d{0,2}([,. '’])\d{3}(\2\d{3})*)$/.test(text)
  return isWhole ? Number(text.replace(/[,. '’]/g, '')) : NaN
}

/** Reads `38.71` and `38,71` alike. NaN for anything else. */
export function parseDecimal(typed: string): number {
  const text = tidy(typed).replace(',', '.')
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(text) ? Number(text) : NaN
}
