import { ITEM_TYPES, type ItemType } from '@stamp/core/rules/items'
import { defaultSwitches } from '@stamp/core/rules/minting'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { FieldFrame, Text, Touchable, type AppForm } from '../../components'
import { ItemArt } from '../../components/art'
import { t } from '../../i18n'
import { makeStyles } from '../../theme'
import type { Draft } from './draft'

export function TypeField({ form, draft }: { form: AppForm<Draft>; draft: Draft }): ReactElement {
  const styles = useStyles()

  function choose(type: ItemType): void {
    const { transferable, onOffer } = defaultSwitches(type)
    form.setValue('type', type)
    form.setValue('transferable', transferable)
    form.setValue('onOffer', onOffer)
    form.clearErrors()
  }

  return (
    <FieldFrame label={t('minting.form.type')} hint={t(`minting.typeHint.${draft.type}`)}>
      <View role="radiogroup" aria-label={t('minting.form.type')} style={styles.grid}>
        {ITEM_TYPES.map((type) => {
          const chosen = type === draft.type
          return (
            <Touchable
              key={type}
              role="radio"
              aria-checked={chosen}
              onPress={() => !chosen && choose(type)}
              style={[styles.choice, chosen && styles.chosen]}
            >
              <ItemArt
                item={{ type, rarity: chosen ? draft.rarity : 'common', effect: draft.effect }}
                size={36}
              />
              <Text variant="label" tone={chosen ? 'accent' : 'text'} center>
                {t(`itemType.${type}`)}
              </Text>
            </Touchable>
          )
        })}
      </View>
    </FieldFrame>
  )
}

const useStyles = makeStyles(({ color, radius, space }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  choice: {
    flexGrow: 1,
    minWidth: 76,
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: color.outline,
    backgroundColor: color.card,
  },
  chosen: { padding: space.sm - 1, borderWidth: 2, borderColor: color.accent },
}))
