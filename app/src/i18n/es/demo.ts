import type { demo as english } from '../en/demo'
import type { Translation } from '../types'

export const demo: Translation<typeof english> = {}
