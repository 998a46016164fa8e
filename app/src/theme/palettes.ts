import type { Rarity } from '@stamp/core/rules/items'

/** Fills for drawn art. They are the same in both themes, so text uses `Palette` instead. */
export const ART = {
  lime: '#CBFF00',
  limeDeep: '#9BD400',
  black: '#000000',
  white: '#FFFFFF',
  freeze: '#4DA8FF',
  gold: '#FDC93A',
  goldDeep: '#C98F0A',
  silver: '#C9D1DC',
  silverDeep: '#8791A1',
  flame: '#FF7A29',
  flameCore: '#FFDE8A',
}

export const RARITY_FILL: Record<Rarity, string> = {
  common: '#B8C0CC',
  uncommon: '#4ADE80',
  rare: '#4DA8FF',
  epic: '#C084FC',
  legendary: '#FDC93A',
}

const dark = {
  page: '#000000',
  tray: '#1F1F1F',
  card: '#000000',
  /** A picture tile's frame, and the well inside it. */
  tile: '#1F1F1F',
  well: '#000000',
  outline: '#303030',
  cardOutline: '#CBFF004D',
  /** The empty part of a bar or a switch. */
  track: '#303030',
  scrim: '#000000B8',
  text: '#FFFFFF',
  muted: '#A8A8A8',
  /** Solid lime, which means "act here". Its label is `onAccent`. */
  accentFill: ART.lime,
  onAccent: ART.black,
  /** Lime for text, icons and bars. */
  accent: ART.lime,
  error: '#F87171',
  freeze: ART.freeze,
  gold: ART.gold,
  silver: ART.silver,
  ...RARITY_FILL,
}

export type Palette = typeof dark

const light: Palette = {
  page: '#F4F6FB',
  tray: '#E7EBF3',
  card: '#FFFFFF',
  tile: '#FFFFFF',
  well: '#F4F6FB',
  outline: '#DDE2EC',
  cardOutline: '#45610040',
  track: '#D3D9E4',
  scrim: '#00000080',
  text: '#000000',
  muted: '#555B66',
  accentFill: ART.lime,
  onAccent: ART.black,
  accent: '#456100',
  error: '#B91C1C',
  freeze: '#0B5CAD',
  gold: '#7A5600',
  silver: '#4B5563',
  common: '#4B5563',
  uncommon: '#166534',
  rare: '#0B5CAD',
  epic: '#7E22CE',
  legendary: '#7A5600',
}

export const PALETTES = { dark, light }

/** The tab bar is dark in both themes. */
export const TAB_BAR = {
  height: 64,
  frost: ['#3A3A3CEB', '#161617F2'] as const,
  outline: '#FFFFFF33',
  active: ART.lime,
  inactive: '#D0D0D4',
}

/** The colours that keep 4.5:1 on page, tray and card (`onAccent` on lime), so text and icons may use them. */
export type Tone = 'text' | 'muted' | 'accent' | 'onAccent' | 'error' | 'freeze' | 'gold' | 'silver' | Rarity

/** A `#RRGGBB` colour at an opacity from 0 to 1. */
export function withAlpha(color: string, opacity: number): string {
  return `${color}${Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0')}`
}
