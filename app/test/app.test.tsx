import { expect, jest, test } from '@jest/globals'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { getItemAsync } from 'expo-secure-store'
import { Linking } from 'react-native'
import { App } from '../App'
import { watchLinks } from '../src/device/links'
import { restoreSession } from '../src/state/session'
import { answerWith, ME } from './support'

jest.mock('../src/device/reminders', () => require('../src/device/reminders.web'))

test('on a phone, a link waits for the sign-in, the token goes to the keychain, and signing out clears both', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue('loyaltystamp://app/settings')
  const sent = answerWith({
    'POST /auth/code': { resendAfterSeconds: 60 },
    'POST /auth/verify': { token: 'u_secret', user: ME },
    'GET /me': ME,
    'POST /auth/sign-out': {},
  })
  watchLinks()
  await restoreSession()
  render(<App />)

  await act(async () => fireEvent.changeText(await screen.findByLabelText('E-mail'), ME.email))
  await act(async () => fireEvent.press(screen.getByText('Send code')))
  await act(async () => fireEvent.changeText(screen.getByTestId('otp_input_0'), '123 456'))
  await screen.findByText('Delete account')
  expect(await getItemAsync('session')).toContain('u_secret')
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    'u_secret',
  )

  await act(async () => fireEvent.press(screen.getByText('Sign out')))
  await screen.findByText('Send code')
  expect(sent.find(({ route }) => route === 'POST /auth/sign-out')?.headers.Authorization).toBe(
    'Bearer u_secret',
  )
  expect(await getItemAsync('session')).toBeNull()
  expect(await AsyncStorage.getAllKeys()).toEqual(['preferences'])
})
