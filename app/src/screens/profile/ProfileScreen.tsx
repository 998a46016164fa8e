import type { ReactElement } from 'react'
import { Figure, IconButton, Row, Screen, Tray } from '../../components'
import { Coin, Flame } from '../../components/art'
import { formatNumber, t } from '../../i18n'
import { go } from '../../navigation/go'
import { refreshReads, useMe } from '../../state'
import { AchievementsRow } from '../achievements/AchievementsRow'
import { InboxButton } from '../inbox/InboxButton'
import { Hero } from './Hero'
import { describePerks } from './perks'
import { XpBar } from './XpBar'

export function ProfileScreen(): ReactElement {
  const me = useMe()
  return (
    <Screen
      title={t('tab.Profile')}
      onRefresh={refreshReads}
      action={
        <>
          <InboxButton />
          <IconButton icon="settings" label={t('profile.settings')} onPress={() => go.to('Settings')} />
        </>
      }
    >
      <Hero player={me}>
        <XpBar xp={me.xp} rankIndex={me.rankIndex} />
      </Hero>
      <Tray across>
        <Figure
          art={<Flame size={22} lit={me.streakDays > 0} />}
          value={formatNumber(me.streakDays)}
          label={t('profile.streak')}
          onPress={() => go.to('Streak')}
        />
        {(['gold', 'silver'] as const).map((balance) => (
          <Figure
            key={balance}
            art={<Coin currency={balance} size={20} />}
            value={formatNumber(me[balance])}
            label={t(`currency.${balance}`)}
            onPress={() => go.to('History', { balance })}
          />
        ))}
      </Tray>
      <Tray>
        {me.roles.includes('merchant') && (
          <Row
            icon="home"
            title={t(me.merchantId ? 'profile.myShop' : 'profile.setUpShop')}
            subtitle={t('profile.myShopHint')}
            onPress={() => go.to(me.merchantId ? 'Dashboard' : 'ShopSetup')}
          />
        )}
        {me.roles.includes('moderator') && (
          <Row icon="shield" title={t('safety.moderation')} onPress={() => go.to('Moderation')} />
        )}
        <Row
          icon="trending-up"
          title={t('profile.ranks')}
          subtitle={describePerks(me.rankIndex)}
          onPress={() => go.to('Ranks')}
        />
        <AchievementsRow />
        <Row
          icon="users"
          title={t('profile.party')}
          subtitle={t(me.partyId ? 'profile.partyHint' : 'profile.noPartyHint')}
          onPress={() => go.to('Party')}
        />
        <Row icon="plus-circle" title={t('profile.goldStore')} onPress={() => go.to('GoldStore')} />
        <Row icon="slash" title={t('safety.blockedTitle')} onPress={() => go.to('Blocked')} />
      </Tray>
    </Screen>
  )
}
