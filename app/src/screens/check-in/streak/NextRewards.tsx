import type { Standing } from '@stamp/core/contract/check-in'
import { bonusOn, milestonesAfter } from '@stamp/core/rules/bonuses'
import type { ReactElement } from 'react'
import { ProgressBar, Row, Section } from '../../../components'
import { itemName, t } from '../../../i18n'
import { PrizeArt } from '../PrizeArt'
import { platformItem } from '../words'

export function NextRewards({ streakDays, best }: Standing): ReactElement {
  return (
    <Section title={t('checkIn.streak.rewards')}>
      {milestonesAfter(streakDays, best).map(({ day, prize }) => {
        const name =
          prize === 'silver'
            ? t('common.silver', { amount: bonusOn(day, best).silver })
            : itemName(platformItem(prize))
        const title = t('checkIn.streak.rewardOn', { name, day })
        return (
          <Row
            key={prize}
            title={title}
            subtitle={t('checkIn.streak.progress', { value: streakDays, goal: day })}
            leading={<PrizeArt prize={prize} />}
          >
            <ProgressBar value={streakDays} goal={day} label={title} />
          </Row>
        )
      })}
    </Section>
  )
}
