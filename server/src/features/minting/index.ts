import type { Feature } from '../../http/feature'
import { listCards, retireCard, startCard } from './cards'
import { listTemplates, showAllowance, showTemplate } from './catalogue'
import { editTemplate, retireTemplate } from './edit'
import { mintTemplate } from './mint'
import { servePictures, storePicture, sweepPictures } from './pictures'

export const minting: Feature = {
  handlers: {
    'POST /merchants/:id/templates': mintTemplate,
    'GET /merchants/:id/templates': listTemplates,
    'GET /merchants/:id/templates/:templateId': showTemplate,
    'PATCH /merchants/:id/templates/:templateId': editTemplate,
    'POST /merchants/:id/templates/:templateId/retire': retireTemplate,
    'GET /merchants/:id/mint-allowance': showAllowance,
    'POST /merchants/:id/stamp-cards': startCard,
    'GET /merchants/:id/stamp-cards': listCards,
    'POST /merchants/:id/stamp-cards/:cardId/retire': retireCard,
    'POST /pictures': storePicture,
  },
  rateLimits: { 'POST /pictures': { by: 'caller', tries: 60, perSeconds: 3600 } },
  mount: servePictures,
  sweep: sweepPictures,
}
