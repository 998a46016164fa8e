import type { Milestone } from '@stamp/core/rules/bonuses'
import type { ReactElement } from 'react'
import { Coin, ItemArt } from '../../components/art'
import { platformItem } from './words'

const SIZE = 40

export function PrizeArt({ prize }: Pick<Milestone, 'prize'>): ReactElement {
  return prize === 'silver' ? (
    <Coin currency="silver" size={SIZE} />
  ) : (
    <ItemArt item={platformItem(prize)} size={SIZE} />
  )
}
