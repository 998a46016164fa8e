import { useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Dialog, EmptyState, Icon, Loaded, Pill, Row, Screen, Tray } from '../../components'
import { t } from '../../i18n'
import { go } from '../../navigation/go'
import { accountFile, useMe, useRead } from '../../state'

const lastBranch = accountFile<string>('till-branch', 'string')

interface AtBranchProps {
  title: string
  /** Without one it opens at the branch that was last chosen on this phone. */
  branchId?: string
  scroll?: boolean
  /** Puts the branch beside the title, which must then be very short. */
  tight?: boolean
  children: (merchantId: string, branchId: string) => ReactNode
}

/** An owner's screen about one branch, with a way to switch to another. */
export function AtBranch({ title, branchId, scroll, tight, children }: AtBranchProps): ReactElement {
  const { id: userId, merchantId } = useMe()
  const tills = useRead('GET /merchants/:id/tills', merchantId ? { id: merchantId } : null)
  const [chosenId, setChosenId] = useState(branchId)
  const [isChoosing, setChoosing] = useState(false)
  useEffect(() => {
    if (chosenId === undefined) void lastBranch.read(userId).then((last) => setChosenId(last ?? ''))
  }, [chosenId, userId])

  const branches = tills.data?.items ?? []
  const branch =
    chosenId === undefined ? undefined : (branches.find((one) => one.branchId === chosenId) ?? branches[0])

  function choose(id: string): void {
    setChosenId(id)
    setChoosing(false)
    void lastBranch.write(userId, id)
  }

  const noBranch = (
    <EmptyState
      icon="map-pin"
      title={t('till.branch.none')}
      message={t('till.branch.noneHint')}
      action={{
        label: t('till.branch.setUp'),
        onPress: () => go.backTo(merchantId ? 'Dashboard' : 'ShopSetup'),
      }}
    />
  )
  const switcher =
    branch && branches.length > 1 ? (
      <Pill
        icon="chevron-down"
        label={branch.name}
        spokenLabel={t('till.branch.change', { name: branch.name })}
        onPress={() => setChoosing(true)}
      />
    ) : (
      branch && <Pill label={branch.name} />
    )
  return (
    <Screen title={title} scroll={scroll} action={tight && switcher}>
      {!tight && <View style={styles.switcher}>{switcher}</View>}
      {merchantId && branch ? (
        children(merchantId, branch.branchId)
      ) : merchantId ? (
        <Loaded read={tills}>{({ items }) => items.length === 0 && noBranch}</Loaded>
      ) : (
        noBranch
      )}
      {isChoosing && (
        <Dialog title={t('till.branch.title')} onClose={() => setChoosing(false)}>
          <Tray>
            {branches.map((one) => (
              <Row
                key={one.branchId}
                title={one.name}
                subtitle={one.address}
                highlighted={one === branch}
                trailing={one === branch ? <Icon name="check" /> : undefined}
                onPress={() => choose(one.branchId)}
              />
            ))}
          </Tray>
        </Dialog>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({ switcher: { flexDirection: 'row' } })
