import type { tillRefusals as refusals } from '@stamp/core/refusals/till'
import type { till as english } from '../en/till'
import type { RefusalTexts, Translation } from '../types'

export const till: Translation<typeof english> = { newItem: 'Nuevo' }

export const tillRefusals: RefusalTexts<typeof refusals> = {
  'code-length': 'Un código tiene 10 caracteres: RG y 8 más. Este tiene {{length}}.',
  'code-format': 'Ese código no es de los nuestros. Son RG y 8 letras o cifras.',
  'not-valid-here': 'No es válido aquí',
  'no-longer-valid': 'Ya no es válido',
  'profile-code-spent': 'Este código ya se usó. Pide uno nuevo al cliente.',
  'not-a-coupon': 'Es el código de un cliente, no un cupón.',
  'not-a-profile-code': 'Es un cupón. Pide al cliente su propio código.',
  'own-account': 'Una tienda no puede dar objetos a la cuenta de su propietario.',
  'owner-only-item': 'Solo el propietario puede dar este objeto.',
  'already-undone': 'Esto ya se deshizo.',
  'undo-too-late': 'Ya no se puede deshacer: han pasado más de {{minutes}} minutos.',
  'undo-items-moved': 'No se puede deshacer: el cliente ya lo gastó, lo puso a la venta o lo regaló.',
  'undo-reward-claimed': 'No se puede deshacer: el cliente ya reclamó una recompensa con ello.',
  'device-limit': 'Mejora el plan: esta sucursal alcanzó su límite de dispositivos ({{limit}}).',
  'pairing-code-wrong': 'Ese código es incorrecto, ya se usó o caducó. Pide otro al propietario.',
  'print-retired': 'Este código impreso ya no se usa. Pide el nuevo en el mostrador.',
}
