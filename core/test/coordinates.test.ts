import fc from 'fast-check'
import { expect, test } from 'vitest'
import { formatCoordinates, parseCoordinates } from '../src/rules/coordinates'

const near = (lat: number, lng: number) => ({ lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) })

test.each([
  '38.7077, -9.1365',
  '38.7077,-9.1365',
  '  38.7077 \t -9.1365\n',
  '(38.7077, −9.1365)',
  '+38.7077 / - 9.1365',
  '38,7077 -9,1365',
  '38,7077; -9,1365',
  '38,7077, -9,1365',
  '38,7077,-9,1365',
  '３８．７０７７，－９．１３６５',
  '38.7077° N, 9.1365° W',
  '38.7077°, -9.1365°',
  '38,7077º n 9,1365º o',
  'N38.7077 W9.1365',
  '9.1365W 38.7077N',
  `38°42'27.7"N 9°08'11.4"W`,
  '38° 42′ 27,7″ N, 9° 8′ 11,4″ O',
  `38°42'27.7" -9°08'11.4"`,
  '38 42 27.7 N 9 8 11.4 W',
  '38:42:27.7N 9:08:11.4W',
  'N 38° 42.462 W 009° 08.190',
  'lat: 38.7077, lng: -9.1365',
  'Longitude -9.1365 Latitude 38.7077',
  '{"lat": 38.7077, "lng": -9.1365}',
  'https://www.google.com/maps/@38.7077,-9.1365,17z',
  'https://www.google.es/maps/place/Cafe/@38.71,-9.14,17z/data=!3m1!4b1!8m2!3d38.7077!4d-9.1365',
  'https://www.google.com/maps/search/?api=1&query=38.7077%2C-9.1365',
  'Our shop: https://maps.google.com/?q=38.7077,+-9.1365',
  'maps.apple.com/?ll=38.7077,-9.1365&q=100%',
  'https://www.openstreetmap.org/?mlat=38.7077&mlon=-9.1365#map=12/38.1/-9.9',
  'https://www.openstreetmap.org/#map=19/38.7077/-9.1365',
  'https://www.bing.com/maps?cp=38.7077%7E-9.1365&lvl=16',
  'geo:38.7077,-9.1365;u=35',
  'geo:0,0?q=38.7077,-9.1365(Shop)',
])('reads %j', (typed) => {
  expect(parseCoordinates(typed)).toEqual(near(38.7077, -9.1365))
})

test('keeps the sign of an angle under one degree, and reads south and east', () => {
  expect(parseCoordinates(`51°30'0", -0°7'30"`)).toEqual(near(51.5, -0.125))
  expect(parseCoordinates('33.8568 S 151.2153 E')).toEqual(near(-33.8568, 151.2153))
  expect(parseCoordinates('48,8584,2,2945')).toEqual(near(48.8584, 2.2945))
})

test.each([
  ['38,7077', 'ambiguous'],
  ['38,7,9', 'ambiguous'],
  ['38.7 N, 9.1 S', 'ambiguous'],
  ['38.7 N, -9.1 W', 'ambiguous'],
  ['139.69, 35.68', 'out-of-range'],
  ['38.7, 190', 'out-of-range'],
  [`38°61'N 9°8'W`, 'out-of-range'],
  ['', 'unreadable'],
  ['38.7077', 'unreadable'],
  ['38.7077 N', 'unreadable'],
  [`38° 42'`, 'unreadable'],
  ['38.7, -9.1, 17', 'unreadable'],
  ['38 42 27 9 8 11', 'unreadable'],
  ['1 Quay Street, Lisbon', 'unreadable'],
  ['https://maps.app.goo.gl/abc123', 'link-without-point'],
  ['https://www.google.com/maps/place/Harbour+Roasters', 'link-without-point'],
  ['geo:0,0?q=Quay+Street', 'link-without-point'],
  ['https://yandex.com/maps/?ll=-9.1365,38.7077', 'link-without-point'],
])('%j is %s', (typed, problem) => {
  expect(parseCoordinates(typed)).toBe(problem)
})

test('reads back every point that it writes', () => {
  const angle = (max: number) => fc.double({ min: -max, max, noNaN: true })
  fc.assert(
    fc.property(angle(90), angle(180), (lat, lng) => {
      expect(parseCoordinates(formatCoordinates({ lat, lng }))).toEqual(near(lat, lng))
    }),
    { seed: 1 },
  )
})
