import type { analyticsRefusals as refusals } from '@stamp/core/refusals/analytics'
import type { analytics as english } from '../en/analytics'
import type { RefusalTexts, Translation } from '../types'

export const analytics: Translation<typeof english> = {
  title: 'Estadísticas',
  metric: { checkIns: 'Check-ins', redemptions: 'Canjes', visitors: 'Visitantes únicos' },
  period: 'Periodo',
  branch: 'Sucursal',
  allBranches: 'Todas las sucursales',
  view: 'Vista',
  charts: 'Gráficos',
  table: 'Día a día',
  total: '{{count}} en total',
  peak: 'Hasta {{count}} al día',
  chart: '{{metric}} por día, del {{from}} al {{to}}. El máximo fue {{peak}}, el {{peakDay}}.',
  emptyChart: '{{metric}} por día, del {{from}} al {{to}}. Aún no hay.',
  dayFigures: 'Check-ins {{checkIns}} · Canjes {{redemptions}} · Visitantes {{visitors}}',
  history:
    'Tu plan muestra los últimos {{count}} días. Los anteriores se conservan y un plan mayor los muestra.',
  quiet: 'Aún no hay nada en estos días. Los check-ins y los cupones confirmados aparecen aquí al momento.',
  outstanding: 'En manos de clientes',
  outstandingHint: 'Sin usar y sin caducar, en todas las sucursales.',
}

export const analyticsRefusals: RefusalTexts<typeof refusals> = {}
