import type { demo as english } from '../en/demo'
import type { Translation } from '../types'

export const demo: Translation<typeof english> = {
  title: 'Demo',
  panel: 'Controles de la demo',
  intro: 'La ciudad y sus tiendas son inventadas, y nada se guarda al cerrar la demo.',
  noPosition: 'Esto es una demo: también funciona sin tu ubicación.',
  dropIn: 'Llévame a la ciudad de ejemplo',
  samples: 'Dame objetos de ejemplo',
  samplesHint: 'Sellos, un cupón, una caja y más para probar',
  nextDay: 'Pasar al día siguiente',
  nextDayHint: 'Dos veces seguidas y pierdes un día',
  nowIs: 'Ahora es {{weekday}}, {{date}}.',
  shops: 'Ve a una tienda o dirígela',
  walk: 'Ir a {{place}}',
  own: 'Dirigir',
  ownSpoken: 'Dirigir {{name}}',
  back: 'Volver a mi jugador',
  dashboard: 'Ahora diriges esta tienda. El botón Demo del mapa te devuelve a tu jugador.',
  realPosition: 'Usar mi posición real',
}
