import type { Draw } from '@stamp/core/contract/draws'
import { useEffect, useState, type ReactNode } from 'react'
import { itemName, t } from '../../i18n'
import { readOnce, useOnline } from '../../state'
import { Reveal } from './Reveal'

/** Plays the reveals that the app never finished. It asks once per launch, as soon as the server answers. */
export function UnseenPrizes(): ReactNode {
  const online = useOnline()
  const [waiting, setWaiting] = useState<Draw[]>()
  const asked = waiting !== undefined

  useEffect(() => {
    if (asked || !online) return
    void readOnce('GET /draws/unseen').then((answer) => answer.ok && setWaiting(answer.data.items))
  }, [asked, online])

  const [draw, ...rest] = waiting ?? []
  if (!draw) return null
  return (
    <Reveal
      draw={draw}
      caption={t('draws.missed', { name: itemName(draw.from) })}
      onClose={() => setWaiting(rest)}
    />
  )
}
