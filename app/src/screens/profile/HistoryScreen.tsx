import type { BalanceEntry } from '@stamp/core/contract/profile'
import { BALANCES, type Balance } from '@stamp/core/rules/ledger'
import { useState, type ReactElement } from 'react'
import { CurrencyPill, EmptyState, List, Pill, Row, Screen, Segmented, Text } from '../../components'
import { formatDate, formatNumber, t } from '../../i18n'
import { go } from '../../navigation/go'
import { useMe, usePagedRead } from '../../state'

/** The ledger's other reasons move only items. */
const NAMED_REASONS = ['check-in', 'streak', 'quest', 'achievement', 'purchase', 'refund', 'undo'] as const

function reasonText({ reason, amount }: BalanceEntry): string {
  if (reason === 'trade') return t(amount > 0 ? 'profile.reason.sale' : 'profile.reason.buy')
  return t(`profile.reason.${NAMED_REASONS.find((named) => named === reason) ?? 'adjustment'}`)
}

function EntryRow({ entry }: { entry: BalanceEntry }): ReactElement {
  const isGain = entry.amount > 0
  return (
    <Row
      title={reasonText(entry)}
      subtitle={formatDate(entry.at, 'dayAndTime')}
      trailing={
        <Text variant="button" tone={isGain ? 'accent' : 'text'}>
          {(isGain ? '+' : '−') + formatNumber(Math.abs(entry.amount))}
        </Text>
      }
    />
  )
}

export function HistoryScreen(params: { balance?: Balance }): ReactElement {
  const me = useMe()
  const [balance, setBalance] = useState(BALANCES.find((known) => known === params.balance) ?? 'gold')
  const history = usePagedRead('GET /me/history', { balance })
  const held =
    balance === 'xp' ? (
      <Pill label={t('common.xp', { amount: me.xp })} />
    ) : (
      <CurrencyPill currency={balance} amount={me[balance]} />
    )
  return (
    <Screen title={t('profile.history')} action={held} scroll={false}>
      <Segmented
        label={t('profile.history')}
        options={BALANCES.map((value) => ({
          value,
          label: value === 'xp' ? t('profile.xp') : t(`currency.${value}`),
        }))}
        value={balance}
        onChange={setBalance}
      />
      <List
        read={history}
        items={history.items}
        keyOf={(entry) => entry.id}
        header={
          balance === 'gold' && (
            <Row icon="plus-circle" title={t('profile.goldStore')} onPress={() => go.to('GoldStore')} />
          )
        }
        empty={
          <EmptyState
            icon="clock"
            title={t('profile.noHistory')}
            message={t(`profile.howToEarn.${balance}`)}
          />
        }
        renderItem={(entry) => <EntryRow entry={entry} />}
      />
    </Screen>
  )
}
