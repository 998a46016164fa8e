import type { PlatformKey } from '@stamp/core/rules/platform-items'

interface Texts {
  name: string
  description: string
}

function keepsake(name: string): Texts {
  return { name, description: 'Uno de los cuatro recuerdos de la calle. Solo sale en cajas de racha.' }
}

function streakBadge(name: string, days: number): Texts {
  return { name, description: `Se gana haciendo check-in ${days} días seguidos.` }
}

function honour(name: string): Texts {
  return { name, description: 'Solo se consigue al alcanzar un hito.' }
}

function souvenir(name: string): Texts {
  return { name, description: 'Solo se consigue durante su evento de temporada.' }
}

export const platformItems: Record<PlatformKey, Texts> = {
  'streak-freeze': { name: 'Protector de racha', description: 'Una vez activado, cubre un día perdido.' },
  'double-xp': { name: 'XP doble', description: 'Duplica los XP de tu próximo check-in.' },
  'extra-check-in': { name: 'Check-in extra', description: 'Te da un check-in más hoy.' },
  'streak-box': { name: 'Caja de racha', description: 'Se gana cada siete días de racha.' },
  'keepsake-cobblestone': keepsake('Adoquín de la suerte'),
  'keepsake-lantern': keepsake('Farol de la esquina'),
  'keepsake-weathervane': keepsake('Veleta de cobre'),
  'keepsake-key': keepsake('Llave de la ciudad'),
  'streak-badge-7': streakBadge('Insignia de siete días', 7),
  'streak-badge-30': streakBadge('Insignia de treinta días', 30),
  'streak-badge-100': streakBadge('Insignia de cien días', 100),
  'streak-badge-365': streakBadge('Insignia de un año', 365),
  'honour-footsteps': honour('Huellas de oro'),
  'honour-stamps': honour('Maestría en sellos'),
  'honour-quests': honour('Héroe del barrio'),
  'honour-collector': honour('Sello de museo'),
  'honour-overlord': honour('Corona suprema'),
  'souvenir-fresh-start': souvenir('Bengala de medianoche'),
  'souvenir-carnival': souvenir('Máscara de carnaval'),
  'souvenir-green-trail': souvenir('Trébol prensado'),
  'souvenir-market-days': souvenir('Campana del mercado'),
  'souvenir-grand-tour': souvenir('Brújula de bolsillo'),
  'souvenir-home-again': souvenir('Número de portal'),
  'souvenir-lantern-nights': souvenir('Luna de papel'),
  'souvenir-shop-small': souvenir('Calle en bola de nieve'),
}
