import { expect, test } from '@jest/globals'
import { act as inReact, fireEvent, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { Button, NumberField, Screen, TextField, useAppForm } from '../src/components'
import { act } from '../src/state'
import { ME, refusal, renderScreen } from './support'

const saved: unknown[] = []

function Sample() {
  const form = useAppForm<{ handle: string; price: number | null; lng: number | null }>({
    handle: '',
    price: null,
    lng: null,
  })
  const save = form.submit((values) => {
    saved.push(values)
    return act('PATCH /me', { handle: values.handle }, { quiet: true })
  })
  return (
    <Screen title="Sample" form={form} footer={<Button label="Save" onPress={save} />}>
      <TextField form={form} name="handle" label="Handle" required />
      <NumberField form={form} name="price" label="Price" min={1} max={1_000_000} />
      <NumberField form={form} name="lng" label="Longitude" min={-180} max={180} decimal />
    </Screen>
  )
}

async function submit(typed: Record<string, string>) {
  for (const [label, text] of Object.entries(typed))
    await inReact(async () => fireEvent.changeText(screen.getByLabelText(label), text))
  await inReact(async () => fireEvent.press(screen.getByText('Save')))
}

test('a form names each mistake, reads numbers as typed, and keeps its input through a refusal', async () => {
  const replies = [refusal('handle-taken', { field: 'handle' }), refusal('unavailable'), ME]
  renderScreen(<Sample />, { 'PATCH /me': () => replies.shift() })
  expect(screen.getByLabelText('Price').props.keyboardType).toBe('number-pad')
  expect(screen.getByLabelText('Longitude').props.keyboardType).toBe(
    Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  )

  await submit({ Price: '1.5', Longitude: '200' })
  for (const message of [
    'Fill this in.',
    'Enter a whole number, such as 12.',
    'Enter a number from -180 to 180.',
  ])
    screen.getByText(message)
  expect(saved).toEqual([])

  await submit({ Handle: 'oak', Price: '1 200', Longitude: '-9,13' })
  await screen.findByText('That handle is taken.')
  expect(saved).toEqual([{ handle: 'oak', price: 1200, lng: -9.13 }])
  await submit({ Handle: 'oak2' })
  await screen.findByText('The server is busy. Try again in a moment.')
  expect(screen.queryByText('That handle is taken.')).toBeNull()
  expect(screen.getByLabelText('Price').props.value).toBe('1 200')
})
