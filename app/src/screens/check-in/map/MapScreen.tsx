import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { HAS_MAP } from '../../../components/map/MapCanvas'
import { ToastFloor } from '../../../components/ToastFloor'
import { isBlocked } from '../../../state/position'
import { makeStyles } from '../../../theme'
import { Moment } from '../moment/Moment'
import { useSurroundings } from '../surroundings'
import { useCheckIn } from '../useCheckIn'
import { PinSheet } from './PinSheet'
import { ShopList, type ListKind } from './ShopList'
import { ShopMap } from './ShopMap'
import { useChosenShop } from './useChosenShop'

export function MapScreen({ branchId }: { branchId?: string }): ReactElement {
  const styles = useStyles()
  const around = useSurroundings()
  const flow = useCheckIn(around.today)
  const choice = useChosenShop(around, branchId)
  const [list, setList] = useState<ListKind | null>(null)
  const [sheetHeight, setSheetHeight] = useState(0)
  const isDenied = isBlocked(around.access)
  const canMap = HAS_MAP && !isDenied

  return (
    <View style={styles.screen}>
      {canMap && list === null ? (
        <ShopMap around={around} choice={choice} sheetHeight={sheetHeight} onList={setList} />
      ) : (
        <ShopList
          around={around}
          kind={around.fix ? (list ?? 'nearby') : 'city'}
          onKind={setList}
          onMap={canMap ? () => setList(null) : undefined}
          onChoose={choice.choose}
        />
      )}
      {choice.shop && (
        <PinSheet
          shop={choice.shop}
          today={around.today}
          flow={flow}
          disabled={isDenied}
          onHeight={setSheetHeight}
          onClose={choice.clear}
        />
      )}
      {choice.shop && <ToastFloor height={sheetHeight} />}
      {flow.success && <Moment {...flow.success} onClose={flow.dismiss} />}
    </View>
  )
}

const useStyles = makeStyles(({ color }) => ({ screen: { flex: 1, backgroundColor: color.page } }))
