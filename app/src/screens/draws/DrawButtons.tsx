import type { DrawOffer } from '@stamp/core/contract/draws'
import type { ReactElement, ReactNode } from 'react'
import { Banner, Button, Text } from '../../components'
import { refusalText, t } from '../../i18n'
import { go } from '../../navigation/go'
import { rarityFloor } from './rarity-floor'

interface DrawButtonProps {
  offer: DrawOffer
  onDraw: () => Promise<void>
}

/** Why no draw can be made, however many stamps the player has. */
function obstacleTo({ state, paused, odds }: DrawOffer): string | undefined {
  if (state === 'listed') return refusalText('item-listed')
  if (state === 'expired') return refusalText('expired')
  if (state !== 'owned') return t('draws.opened')
  if (paused) return refusalText('machine-paused')
  return odds.prizes.every((prize) => prize.out) ? t('draws.nothingToWin') : undefined
}

function stampsAfter({ stamps, odds }: DrawOffer): number {
  return stamps - (odds.stampCost ?? 0)
}

export function DrawFooter({ offer, onDraw }: DrawButtonProps): ReactElement {
  const { cardStamps, odds, item } = offer
  const obstacle = obstacleTo(offer)
  if (obstacle) return <Banner tone="muted" message={obstacle} />
  if (odds.stampCost === null) return <Button label={t('draws.open')} onPress={onDraw} />

  const left = stampsAfter(offer)
  const play = t('draws.play', { count: odds.stampCost })
  if (left < 0) {
    return (
      <>
        <Button disabled label={`${play} · ${t('draws.stampsNeeded', { count: -left })}`} onPress={onDraw} />
        <Button
          variant="outline"
          label={t('draws.getStamps')}
          onPress={() => go.to('ProfileCode', { merchantId: item.merchantId ?? undefined })}
        />
      </>
    )
  }
  return (
    <>
      <Text variant="caption" center>
        {cardStamps !== null && left <= cardStamps
          ? t('draws.cardAfter', { stamps: left, goal: cardStamps })
          : t('draws.stampsAfter', { count: left })}
      </Text>
      <Button label={play} onPress={onDraw} />
    </>
  )
}

interface DrawAgainProps extends DrawButtonProps {
  /** The odds that the player last looked at. Others must be seen before another draw. */
  seenVersion: string
  onSeeOdds: () => void
}

export function DrawAgain({ offer, seenVersion, onDraw, onSeeOdds }: DrawAgainProps): ReactNode {
  const { oddsVersion, stampCost, guarantee } = offer.odds
  if (obstacleTo(offer) !== undefined || stampsAfter(offer) < 0) return null
  if (oddsVersion !== seenVersion) {
    const sure =
      guarantee?.playsLeft === 1 && t('draws.seeGuaranteed', { floor: rarityFloor(guarantee.rarity) })
    return <Button variant="outline" label={sure || t('draws.seeNewOdds')} onPress={onSeeOdds} />
  }
  const label = stampCost === null ? t('draws.openAnother') : t('draws.playAgain', { count: stampCost })
  return <Button variant="outline" label={label} onPress={onDraw} />
}
