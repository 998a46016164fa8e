import type { Language } from '../account'
import type { Goals } from './goal'

/** An event that returns each year. Its first and last days are `MM-DD`, and no two events overlap. */
export interface Season {
  key: string
  names: Record<Language, string>
  from: string
  to: string
  goals: Goals
}

export const SEASONS: readonly Season[] = [
  {
    key: 'fresh-start',
    names: { en: 'Fresh Start', es: 'Año nuevo' },
    from: '12-27',
    to: '01-31',
    goals: {
      days: [
        [3, 3, 'Good intentions', 'Buenos propósitos'],
        [15, 6, 'Resolution kept', 'Propósito cumplido', 'souvenir-fresh-start'],
      ],
      mornings: [[5, 4, 'New year, new alarm', 'Año nuevo, alarma nueva']],
      stamps: [[8, 4, 'Clean slate', 'Borrón y cuenta nueva']],
      quests: [[2, 4, 'Top of the list', 'Lo primero de la lista']],
    },
  },
  {
    key: 'carnival',
    names: { en: 'Carnival Streets', es: 'Calles de carnaval' },
    from: '02-05',
    to: '03-05',
    goals: {
      days: [
        [3, 3, 'Join the parade', 'Únete al desfile'],
        [12, 6, 'Behind the mask', 'Tras la máscara', 'souvenir-carnival'],
      ],
      evenings: [[5, 4, 'Dancing till late', 'Baile hasta tarde']],
      boxes: [[2, 4, 'Confetti everywhere', 'Confeti por todas partes']],
      stamps: [[6, 4, 'Painted faces', 'Caras pintadas']],
    },
  },
  {
    key: 'green-trail',
    names: { en: 'Green Trail', es: 'Senda verde' },
    from: '03-10',
    to: '04-22',
    goals: {
      days: [
        [3, 3, 'First shoots', 'Primeros brotes'],
        [18, 6, 'Four-leaf clover', 'Trébol de cuatro hojas', 'souvenir-green-trail'],
      ],
      weekends: [[5, 4, 'Leave the car at home', 'Deja el coche en casa']],
      stamps: [[10, 4, 'Grown nearby', 'De proximidad']],
      'power-ups': [[2, 4, 'Renewable energy', 'Energía renovable']],
    },
  },
  {
    key: 'market-days',
    names: { en: 'Market Days', es: 'Días de mercado' },
    from: '05-01',
    to: '06-10',
    goals: {
      days: [
        [3, 3, 'Browsing the stalls', 'De puesto en puesto'],
        [16, 6, 'Ring the market bell', 'Toca la campana', 'souvenir-market-days'],
      ],
      stamps: [[12, 4, 'Full basket', 'Cesta llena']],
      redemptions: [[2, 4, 'A good haggle', 'Buen regateo']],
      mornings: [[5, 4, 'Pick of the crop', 'Lo mejor de la cosecha']],
    },
  },
  {
    key: 'grand-tour',
    names: { en: 'Grand Tour', es: 'La gran ruta' },
    from: '06-21',
    to: '08-20',
    goals: {
      days: [
        [3, 3, 'Bags packed', 'Maletas hechas'],
        [25, 6, 'True north', 'Rumbo al norte', 'souvenir-grand-tour'],
      ],
      'check-ins': [[40, 5, 'Sightseer', 'Turista en casa']],
      collectibles: [[1, 4, 'Wish you were here', 'Ojalá estuvieras aquí']],
      quests: [[3, 5, 'Off the beaten track', 'Fuera de ruta']],
    },
  },
  {
    key: 'home-again',
    names: { en: 'Home Again', es: 'Vuelta al barrio' },
    from: '09-01',
    to: '09-30',
    goals: {
      days: [
        [3, 3, 'Back on the block', 'De vuelta a la manzana'],
        [12, 6, 'Right at home', 'Como en casa', 'souvenir-home-again'],
      ],
      lunches: [[5, 4, 'Packed lunch', 'La fiambrera']],
      cards: [[1, 4, 'Homework done', 'Deberes hechos']],
      stamps: [[6, 4, 'Gold stars', 'Estrellitas doradas']],
    },
  },
  {
    key: 'lantern-nights',
    names: { en: 'Lantern Nights', es: 'Noches de faroles' },
    from: '10-08',
    to: '11-08',
    goals: {
      days: [
        [3, 3, 'Light the wick', 'Prende la mecha'],
        [13, 6, 'Thirteen moons', 'Trece lunas', 'souvenir-lantern-nights'],
      ],
      evenings: [[6, 4, 'Long shadows', 'Sombras largas']],
      boxes: [[2, 4, 'Trick or treat', 'Truco o trato']],
      plays: [[2, 4, 'Fortune teller', 'La buenaventura']],
    },
  },
  {
    key: 'shop-small',
    names: { en: 'Shop Small', es: 'Compra en el barrio' },
    from: '11-15',
    to: '12-24',
    goals: {
      days: [
        [3, 3, 'Window shopping', 'De escaparates'],
        [16, 6, 'Lights on every street', 'Luces en cada calle', 'souvenir-shop-small'],
      ],
      stamps: [[12, 4, 'Wrapped and ready', 'Envuelto para regalo']],
      weekends: [[4, 4, 'The weekend rush', 'El ajetreo del finde']],
      redemptions: [[2, 4, 'Stocking filler', 'Un detallito']],
    },
  },
]
