import type { Rarity } from '@stamp/core/rules/items'

/** Four steps of one hue, from a lit edge to the ink that is printed on it. */
export interface Tones {
  light: string
  base: string
  dark: string
  deep: string
}

export type Hue = Rarity | 'lime' | 'flame' | 'copper'

/** Drawn art keeps its colours in both themes. */
export const TONES: Record<Hue, Tones> = {
  common: { light: '#E8ECF2', base: '#B8C0CC', dark: '#8791A1', deep: '#323945' },
  uncommon: { light: '#B5F5CD', base: '#4ADE80', dark: '#1FA855', deep: '#0A4222' },
  rare: { light: '#B9DEFF', base: '#4DA8FF', dark: '#2378D6', deep: '#0B3060' },
  epic: { light: '#E8D0FF', base: '#C084FC', dark: '#9150DB', deep: '#3B1666' },
  legendary: { light: '#FFF0B3', base: '#FDC93A', dark: '#DB9410', deep: '#5C3900' },
  lime: { light: '#EAFF8F', base: '#CBFF00', dark: '#8FB800', deep: '#141A00' },
  flame: { light: '#FFE27A', base: '#FF9A2E', dark: '#F2541B', deep: '#7A2000' },
  copper: { light: '#FFD2AD', base: '#E8935A', dark: '#B5602C', deep: '#57260A' },
}

export const SHINE = '#FFFFFF'

/** Scanners and printers need black on white, whatever the theme. */
export const PAPER = { sheet: '#FFFFFF', ink: '#000000', muted: '#555B66' } as const
