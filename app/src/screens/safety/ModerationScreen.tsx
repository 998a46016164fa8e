import { useState, type ReactElement } from 'react'
import { Button, EmptyState, List, Row, Screen, Segmented } from '../../components'
import { t } from '../../i18n'
import { act, toast, usePagedRead } from '../../state'
import { ReportCard } from './ReportCard'

const VIEWS = ['open', 'closed', 'suspended'] as const

function Reports({ state }: { state: 'open' | 'closed' }): ReactElement {
  const reports = usePagedRead('GET /reports', { state })
  return (
    <List
      read={reports}
      items={reports.items}
      keyOf={(report) => report.id}
      empty={
        <EmptyState
          icon="shield"
          title={t('safety.noReports')}
          message={t(`safety.noReportsHint.${state}`)}
        />
      }
      renderItem={(report) => <ReportCard report={report} />}
    />
  )
}

async function restore(id: string, handle: string): Promise<void> {
  if ((await act('POST /users/:id/restore', { id })).ok) toast(t('safety.restored', { handle }))
}

function Suspensions(): ReactElement {
  const accounts = usePagedRead('GET /suspensions')
  return (
    <List
      read={accounts}
      items={accounts.items}
      keyOf={(account) => account.id}
      empty={
        <EmptyState
          icon="user-check"
          title={t('safety.noSuspensions')}
          message={t('safety.noSuspensionsHint')}
        />
      }
      renderItem={({ id, handle, merchantName }) => (
        <Row
          icon="user-x"
          title={`@${handle}`}
          subtitle={merchantName}
          action={
            <Button
              small
              variant="quiet"
              label={t('safety.restore')}
              spokenLabel={`${t('safety.restore')} @${handle}`}
              onPress={() => restore(id, handle)}
            />
          }
        />
      )}
    />
  )
}

export function ModerationScreen(): ReactElement {
  const [view, setView] = useState<(typeof VIEWS)[number]>('open')
  return (
    <Screen title={t('safety.moderation')} scroll={false}>
      <Segmented
        label={t('safety.moderation')}
        options={VIEWS.map((value) => ({ value, label: t(`safety.view.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'suspended' ? <Suspensions /> : <Reports state={view} />}
    </Screen>
  )
}
