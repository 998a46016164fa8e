import type { Goals } from './goal'

export const DAILY: Goals = {
  'check-ins': [
    [1, 1, 'Out the door', 'A la calle'],
    [2, 1, 'Second stop', 'Segunda parada'],
    [3, 2, 'Doing the rounds', 'De ronda'],
    [5, 3, 'All over town', 'Por toda la ciudad'],
  ],
  mornings: [[1, 1, 'Early bird', 'Quien madruga']],
  lunches: [[1, 1, 'Lunch break', 'Pausa para comer']],
  evenings: [[1, 1, 'After hours', 'Al caer la tarde']],
  stamps: [
    [1, 1, 'Fresh ink', 'Tinta fresca'],
    [3, 2, 'Hat trick', 'Triplete'],
  ],
  redemptions: [[1, 2, 'Treat of the day', 'El capricho del día']],
  cards: [[1, 2, 'Full house', 'Tarjeta llena']],
  boxes: [[1, 1, 'Lift the lid', 'Levanta la tapa']],
  plays: [[1, 1, 'One good turn', 'Una buena vuelta']],
  'power-ups': [[1, 1, 'A little boost', 'Un empujoncito']],
  quests: [[1, 2, 'Errand run', 'Recado hecho']],
}

export const WEEKLY: Goals = {
  days: [
    [3, 2, 'Finding a rhythm', 'Cogiendo el ritmo'],
    [5, 3, 'Working week', 'Semana laboral'],
    [7, 4, 'Perfect week', 'Semana perfecta'],
  ],
  'check-ins': [
    [10, 3, 'Well trodden', 'Camino trillado'],
    [20, 4, 'Pavement pounder', 'Trotacalles'],
  ],
  mornings: [[3, 2, 'Breakfast club', 'El club del desayuno']],
  lunches: [[3, 2, 'Set menu', 'Menú del día']],
  evenings: [[3, 2, 'Evening stroll', 'Paseo vespertino']],
  weekends: [
    [1, 1, 'Day off', 'Día libre'],
    [2, 2, 'Weekender', 'De fin de semana'],
  ],
  detours: [[3, 2, 'The long way home', 'Por el camino largo']],
  stamps: [
    [3, 2, 'Inky fingers', 'Dedos de tinta'],
    [7, 3, 'A stamp a day', 'Un sello al día'],
    [15, 4, 'Big spender', 'A lo grande'],
  ],
  coupons: [[2, 2, 'Clipped and kept', 'Recortar y guardar']],
  collectibles: [[1, 2, 'Find of the week', 'El hallazgo de la semana']],
  redemptions: [[2, 3, 'Savvy shopper', 'Compra con cabeza']],
  boxes: [[2, 2, 'Unboxing', 'Desempaquetando']],
  plays: [[3, 3, 'Third time lucky', 'A la tercera']],
  'power-ups': [[2, 2, 'Recharged', 'Pilas cargadas']],
  quests: [
    [1, 2, 'Mission of the week', 'La misión de la semana'],
    [3, 4, 'Busy diary', 'Agenda llena'],
  ],
  airdrops: [[1, 1, 'Look up', 'Mira al cielo']],
}
