import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import type { ComponentProps, ReactElement } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon, IconButton, Text, Touchable, useBottomClearance } from '../../../components'
import { ShopLogo } from '../../../components/art'
import { useIsCramped } from '../../../components/room'
import { TITLE_SCALE_LIMIT } from '../../../components/Text'
import { t } from '../../../i18n'
import { go } from '../../../navigation/go'
import { makeStyles, useTheme } from '../../../theme'
import { MerchantQuests } from '../../quests/MerchantQuests'
import { CheckInButton } from '../CheckInButton'
import { whereabouts } from '../words'

const HANDLE = { height: 4, margin: 10 }

interface PinSheetProps extends ComponentProps<typeof CheckInButton> {
  /** Reports how much of the screen's foot the sheet covers. */
  onHeight: (height: number) => void
  onClose: () => void
}

export function PinSheet({ onHeight, onClose, ...button }: PinSheetProps): ReactElement {
  const styles = useStyles()
  const { size } = useTheme()
  const { top } = useSafeAreaInsets()
  const paddingBottom = useBottomClearance()
  const isCramped = useIsCramped()
  const { shop } = button
  return (
    <BottomSheet
      enablePanDownToClose
      onClose={onClose}
      topInset={top + size.touch}
      // By default the sheet is one "adjustable" element, which hides its buttons from a screen reader.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView
        contentContainerStyle={[styles.content, { paddingBottom }]}
        // A covered screen measures nothing.
        onContentSizeChange={(_, height) =>
          height > 0 && onHeight(height + HANDLE.height + 2 * HANDLE.margin)
        }
      >
        <View style={styles.header}>
          <Touchable
            accessibilityHint={t('checkIn.map.openShop', { name: shop.merchantName })}
            onPress={() => go.to('Merchant', { merchantId: shop.merchantId })}
            style={styles.shop}
          >
            {!isCramped && <ShopLogo logoUrl={shop.logoUrl} category={shop.category} size={48} />}
            <View style={styles.names}>
              <Text variant="name" numberOfLines={2} maxFontSizeMultiplier={TITLE_SCALE_LIMIT}>
                {shop.merchantName}
              </Text>
              <Text variant="caption">{whereabouts(shop)}</Text>
            </View>
            <Icon name="chevron-right" />
          </Touchable>
          <IconButton icon="x" label={t('common.close')} onPress={onClose} />
        </View>
        <MerchantQuests merchantId={shop.merchantId} compact />
        <CheckInButton key={shop.id} {...button} />
      </BottomSheetScrollView>
    </BottomSheet>
  )
}

function SheetBackground(): ReactElement {
  return <View style={useStyles().background} />
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />
}

const useStyles = makeStyles(({ color, radius, space }) => ({
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: space.xl,
    borderTopRightRadius: space.xl,
    backgroundColor: color.tray,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: HANDLE.height,
    marginVertical: HANDLE.margin,
    borderRadius: radius.pill,
    backgroundColor: color.muted,
  },
  content: { gap: space.md, paddingHorizontal: space.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shop: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  names: { flexShrink: 1 },
}))
