import { expect, test } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import type { ReactNode } from 'react'
import { Dialog } from '../src/components'
import { Focus } from '../src/state/visibility'
import { renderScreen } from './support'

const dialog = (title: string, children?: ReactNode) => (
  <Dialog key={title} title={title} onClose={() => {}}>
    {children}
  </Dialog>
)
const titles = () => screen.queryAllByText(/dialog$/).map(({ props }) => props.children)

test('a second dialog waits for the first, since iOS would lose it, and one inside it opens at once', () => {
  const { rerender } = renderScreen(
    <>{[dialog('First dialog', dialog('Inner dialog')), dialog('Second dialog')]}</>,
  )
  expect(titles()).toEqual(['First dialog', 'Inner dialog'])
  rerender(<>{[dialog('Second dialog')]}</>)
  expect(titles()).toEqual(['Second dialog'])
})

test('a dialog on a covered screen holds no other up', () => {
  const both = (focused: boolean) => (
    <>
      <Focus value={focused}>{dialog('Covered dialog')}</Focus>
      {dialog('Other dialog')}
    </>
  )
  const { rerender } = renderScreen(both(true))
  expect(titles()).toEqual(['Covered dialog'])
  rerender(both(false))
  expect(titles()).toEqual(['Other dialog'])
})
