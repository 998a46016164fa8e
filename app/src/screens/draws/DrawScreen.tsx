import type { DrawOffer } from '@stamp/core/contract/draws'
import type { OutputOf } from '@stamp/core/contract/index'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { Banner, Loaded, Pill, Screen, Text } from '../../components'
import { ItemArt, StampSeal } from '../../components/art'
import { Bob, Rays } from '../../components/motion'
import { formatNumber, itemDescription, itemName, t } from '../../i18n'
import { act, useRead } from '../../state'
import { makeStyles } from '../../theme'
import { ProgressNotes } from '../quests/ProgressNotes'
import { DrawAgain, DrawFooter } from './DrawButtons'
import { DrawHistory } from './DrawHistory'
import { OddsTable } from './OddsList'
import { Reveal } from './Reveal'

const DRAW_ROUTES = { 'mystery-box': 'POST /items/:id/open', gacha: 'POST /items/:id/play' } as const

interface Won {
  draw: OutputOf<'POST /items/:id/play'>
  oddsVersion: string
}

function Purse({ kind, stamps, usable }: DrawOffer): ReactElement {
  if (kind === 'gacha') {
    const spoken = t('draws.stamps', { count: stamps })
    return <Pill leading={<StampSeal size={18} />} label={formatNumber(stamps)} spokenLabel={spoken} />
  }
  return <Pill icon="gift" label={formatNumber(usable)} spokenLabel={t('draws.boxes', { count: usable })} />
}

function Showcase({ item }: Pick<DrawOffer, 'item'>): ReactElement {
  const styles = useStyles()
  const story = itemDescription(item) || item.merchantName
  return (
    <>
      <View aria-hidden style={styles.showcase}>
        <Rays size={250} hue={item.rarity} />
        <Bob>
          <ItemArt item={item} size={168} />
        </Bob>
      </View>
      {story ? (
        <Text tone="muted" center>
          {story}
        </Text>
      ) : null}
    </>
  )
}

export function DrawScreen({ itemId }: { itemId: string }): ReactElement {
  const read = useRead('GET /items/:id/draw', { id: itemId })
  const [won, setWon] = useState<Won>()
  const [problem, setProblem] = useState<string>()
  const offer = read.data

  async function draw({ kind, itemId: id, odds: { oddsVersion } }: DrawOffer): Promise<void> {
    setProblem(undefined)
    // After a lost reply the odds and the next box have moved on, but a second tap must fetch the same prize.
    const result = await act(
      DRAW_ROUTES[kind],
      { id, oddsVersion },
      { quiet: ['odds-changed'], sameAs: itemId },
    )
    setWon(result.ok ? { draw: result.data, oddsVersion } : undefined)
    if (!result.ok && result.code === 'odds-changed') setProblem(result.message)
  }

  const close = (): void => setWon(undefined)
  return (
    <Screen
      title={offer ? itemName(offer.item) : t('draws.title')}
      action={offer && <Purse {...offer} />}
      onRefresh={read.refetch}
      footer={
        offer && (
          <>
            {problem !== undefined && <Banner tone="error" message={problem} />}
            <DrawFooter offer={offer} onDraw={() => draw(offer)} />
          </>
        )
      }
    >
      <Loaded read={read}>
        {({ item, odds }) => (
          <>
            <Showcase item={item} />
            <OddsTable odds={odds} />
            <DrawHistory templateId={item.templateId} />
          </>
        )}
      </Loaded>
      {won && (
        <Reveal
          draw={won.draw}
          onClose={close}
          next={
            offer && (
              <DrawAgain
                offer={offer}
                seenVersion={won.oddsVersion}
                onDraw={() => draw(offer)}
                onSeeOdds={close}
              />
            )
          }
        >
          <ProgressNotes notes={won.draw.progress} />
        </Reveal>
      )}
    </Screen>
  )
}

const useStyles = makeStyles(() => ({
  showcase: { height: 196, alignItems: 'center', justifyContent: 'center' },
}))
