import type { Party, PartyMember } from '@stamp/core/contract/party'
import { PARTY } from '@stamp/core/rules/party'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Button, Card, confirm, IconButton, Row, Section, Text, Tray } from '../../components'
import { shareText } from '../../device/share'
import { rankName, t } from '../../i18n'
import { go } from '../../navigation/go'
import { act, toast, useMe } from '../../state'
import { makeStyles } from '../../theme'
import { Initial } from './Initial'

export function InviteCard({ party: { name, inviteCode } }: { party: Party }): ReactElement {
  const styles = useStyles()
  async function invite(): Promise<void> {
    if ((await shareText(t('party.invitation', { name, inviteCode }))) === 'copied') toast(t('party.copied'))
  }
  return (
    <Card style={styles.invite}>
      <View style={styles.code}>
        <Text variant="caption">{t('party.inviteCode')}</Text>
        <Text variant="figure" tone="accent" selectable>
          {`${inviteCode.slice(0, PARTY.codeLength / 2)} ${inviteCode.slice(PARTY.codeLength / 2)}`}
        </Text>
      </View>
      <IconButton icon="share" label={t('party.share')} onPress={invite} />
    </Card>
  )
}

function MemberRow({ party, member }: { party: Party; member: PartyMember }): ReactElement {
  const me = useMe()
  const { id, handle } = member
  const roles = [
    id === me.id && t('party.you'),
    id === party.ownerId && t('party.owner'),
    rankName(member.rankIndex),
  ]

  async function handOver(): Promise<void> {
    const label = t('party.makeOwner', { handle })
    if (
      await confirm({ title: label, message: t('party.handOverMessage'), confirmLabel: t('party.handOver') })
    ) {
      await act('POST /party/hand-over', { userId: id })
    }
  }

  return (
    <Row
      leading={<Initial handle={handle} />}
      title={handle}
      subtitle={roles.filter(Boolean).join(' · ')}
      onPress={id === me.id ? undefined : () => go.to('Player', { userId: id })}
      action={
        id !== me.id && (
          <>
            {party.ownerId === me.id && (
              <IconButton plain icon="key" label={t('party.makeOwner', { handle })} onPress={handOver} />
            )}
            <IconButton
              icon="gift"
              label={t('party.sendGift', { handle })}
              onPress={() => go.to('ChooseGift', { toUserId: id })}
            />
          </>
        )
      }
    />
  )
}

export function Members({ party }: { party: Party }): ReactElement {
  const me = useMe()
  async function leave(): Promise<void> {
    const consequence = party.placesTaken === 1 ? 'last' : party.ownerId === me.id ? 'owner' : 'member'
    const agreed = await confirm({
      title: t('party.leaveTitle'),
      message: t(`party.leaveMessage.${consequence}`),
      confirmLabel: t('party.leave'),
      danger: true,
    })
    if (agreed) await act('POST /party/leave')
  }
  return (
    <>
      <InviteCard party={party} />
      <Section title={t('party.places', { taken: party.placesTaken, max: PARTY.maxMembers })}>
        <Tray>
          {party.members.map((member) => (
            <MemberRow key={member.id} party={party} member={member} />
          ))}
        </Tray>
      </Section>
      <Button variant="danger" label={t('party.leave')} onPress={leave} />
    </>
  )
}

const useStyles = makeStyles(() => ({
  invite: { flexDirection: 'row', alignItems: 'center' },
  code: { flex: 1 },
}))
