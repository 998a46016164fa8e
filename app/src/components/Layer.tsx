import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react'
import { Modal } from 'react-native'
import { useIsFocused } from '../state/visibility'
import { createLine } from './line'

const LineContext = createContext(createLine())

interface LayerProps {
  label: string
  onClose: () => void
  children: ReactNode
}

/**
 * Covers the whole app. iOS shows one modal over a screen and silently loses a second, such as a stamp
 * that arrives during a celebration, so each waits its turn. A layer inside another opens over it.
 */
export function Layer({ label, onClose, children }: LayerProps): ReactNode {
  const id = useId()
  const line = use(LineContext)
  const [innerLine] = useState(createLine)
  const focused = useIsFocused()
  useLayoutEffect(() => (focused ? line.join(id) : undefined), [focused, line, id])
  const isFirst = useSyncExternalStore(line.subscribe, () => line.ids()[0] === id)

  if (!isFirst) return null
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <LineContext value={innerLine}>{children}</LineContext>
    </Modal>
  )
}
