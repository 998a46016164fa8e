import { EARTH_RADIUS_M, type Point } from './distance'

export type CoordinatesProblem = 'unreadable' | 'ambiguous' | 'out-of-range' | 'link-without-point'
type Reading = Point | CoordinatesProblem

const DEGREES = String.raw`(-?\d+(?:\.\d+)?)`
const MAP_LINK = /^(geo:|(https?:\/\/)?([\w-]+\.)*(google|apple|openstreetmap|osm|bing|waze)\.)/i

/** A place's own pin comes before the middle of the view, which a link may also carry. */
const POINTS_IN_LINKS = [
  `.*!3d${DEGREES}!4d${DEGREES}`,
  `mlat=${DEGREES}&mlon=${DEGREES}`,
  `[?&](?:q|query|ll|coordinate|destination|daddr)=(?:loc:)?${DEGREES},[+ ]*${DEGREES}`,
  `(?:^geo:(?!0,0)|/(?:place|search)/)${DEGREES},[+ ]*${DEGREES}`,
  `(?:@|[?&]cp=)${DEGREES}[,~]${DEGREES}`,
  String.raw`#map=[\d.]+/${DEGREES}/${DEGREES}`,
].map((pattern) => new RegExp(pattern, 'i'))

function withinRange(lat: number, lng: number): Reading {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : 'out-of-range'
}

function readLink(link: string): Reading {
  // Some other map sites put the longitude first.
  if (!MAP_LINK.test(link)) return 'link-without-point'
  const plain = link.replace(/%([2-7][\da-f])/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)))
  const found = POINTS_IN_LINKS.map((pattern) => pattern.exec(plain)).find(Boolean)
  return found ? withinRange(Number(found[1]), Number(found[2])) : 'link-without-point'
}

/** Leaves numbers with decimal points, the letters NSEW, `°` after whole angles, and `;` or spaces between. */
function tidy(typed: string): string {
  const text = typed
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`″”“'"()[\]{}]/g, ' ')
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[−–—‐‑]/g, '-')
    .replace(/-\s+/g, '-')
    .replace(/\b(?:LAT(?:ITUDE?)?|LNG|LON(?:G(?:ITUDE?)?)?)\b\s*[:=]?/g, ';')
    // Oeste, the Spanish west.
    .replace(/O/g, 'W')
  const withDecimalPoints = text.includes('.') ? text : text.replace(/(\d),(\d+)/g, '$1.$2')
  return withDecimalPoints.replace(/[,/]/g, ';').replace(/^[\s;]+|[\s;]+$/g, '')
}

/** The ways to cut the text in two, the surest first. */
const HALVES = [
  /^([^;]+);[\s;]*([^;]+)$/,
  /^([NSEW][^NSEW]+)([NSEW][^NSEW]+)$/,
  /^([^NSEW]+[NSEW])([^NSEW]+[NSEW])$/,
  /^([^°]+°[^°]*)\s([^°\s]+\s*°[^°]*)$/,
  /^([^\s°]+)\s+([^\s°NSEW]+[NSEW]?)$/,
]

const ANGLE = /^([NSEW])?\s*([+-])?\s*(\d+(?:\.\d+)?(?:\s+\d+(?:\.\d+)?){0,2})\s*([NSEW])?$/

interface Angle {
  degrees: number
  axis: keyof Point | null
}

function readAngle(text: string): Angle | CoordinatesProblem {
  const [, before, sign, numbers, after] = ANGLE.exec(text.replace(/[°:]/g, ' ').trim()) ?? []
  if (!numbers || (before && after)) return 'unreadable'
  const parts = numbers.split(/\s+/).map(Number)
  const [whole = 0, minutes = 0, seconds = 0] = parts
  if (!parts.slice(0, -1).every(Number.isInteger)) return 'unreadable'
  if (minutes >= 60 || seconds >= 60) return 'out-of-range'
  const letter = before ?? after
  if (letter && sign === '-') return 'ambiguous'
  const size = whole + minutes / 60 + seconds / 3600
  const isNegative = sign === '-' || letter === 'S' || letter === 'W'
  const axis = letter === 'N' || letter === 'S' ? 'lat' : 'lng'
  return { degrees: isNegative ? -size : size, axis: letter ? axis : null }
}

function readPair(typed: string): Reading {
  const text = tidy(typed)
  const [, firstText, secondText] = HALVES.map((pattern) => pattern.exec(text)).find(Boolean) ?? []
  // "38,7077" may be one angle or two.
  if (!firstText || !secondText) return /^-?\d+,\d+$/.test(typed) ? 'ambiguous' : 'unreadable'
  // So may "38,7,9" be 38.7 and 9, or 38 and 7.9.
  if (/^-?\d+,\d+,\d+$/.test(typed)) return 'ambiguous'
  const first = readAngle(firstText)
  const second = readAngle(secondText)
  if (typeof first === 'string') return first
  if (typeof second === 'string') return second
  if (first.axis !== null && first.axis === second.axis) return 'ambiguous'
  const longitudeFirst = first.axis === 'lng' || second.axis === 'lat' || /^\W*l(?:on|ng)/i.test(typed)
  return longitudeFirst
    ? withinRange(second.degrees, first.degrees)
    : withinRange(first.degrees, second.degrees)
}

/** Reads decimal degrees, degrees with minutes and seconds, or a map link. It never guesses between two places. */
export function parseCoordinates(typed: string): Reading {
  const text = typed.trim()
  const link = /(?:https?:\/\/|geo:|\b(?:[a-z-]+\.)+[a-z]{2,}\/)\S*/i.exec(text)?.[0]
  return link ? readLink(link) : readPair(text)
}

/** Six decimals are about a tenth of a metre. */
export function formatCoordinates({ lat, lng }: Point): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`
}

const METRES_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180

/** The point so many metres to the north and east, as on a flat map. */
export function movedBy({ lat, lng }: Point, northM: number, eastM: number): Point {
  const eastward = eastM / (METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180))
  return {
    lat: Math.max(-90, Math.min(90, lat + northM / METRES_PER_DEGREE)),
    lng: ((lng + (eastward % 360) + 540) % 360) - 180,
  }
}
