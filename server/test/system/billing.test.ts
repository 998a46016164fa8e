import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, it } from 'vitest'
import { loadReceiptVerifier } from '../../src/ports/receipts'
import { SetupError } from '../../src/setup-error'
import { newPostgresUrl } from '../support/databases'
import { runCli, scratchFolder, startProcess } from '../support/processes'
import { useWorld } from '../support/world'

const standIn = useWorld()
const productId = 'gold-350'

function moduleWith(source: string) {
  const file = join(scratchFolder(), 'verifier.mjs')
  writeFileSync(file, source)
  return file
}

it('refuses a fake receipt with no verifier, while the operator can still grant plans and packs', async () => {
  const env = { DATABASE_URL: await newPostgresUrl() }
  const owner = await (await startProcess(env)).signIn('owner@example.com')
  const { receipt } = await standIn.api.call('POST /stand-in/receipts', { productId })
  expect(await owner.call('GET /purchases/status')).toEqual({ setUp: false })
  expect((await owner.send('POST /purchases/verify', { productId, receipt })).body.code).toBe(
    'purchases-not-set-up',
  )
  expect((await owner.send('POST /stand-in/receipts', { productId })).status).toBe(404)
  expect(await owner.call('GET /me')).toMatchObject({ gold: 0 })

  const { id } = await owner.call('POST /merchants', { name: 'Harbour Roasters' })
  const [stranger] = await Promise.all([
    runCli(['plan', 'nobody@example.com', 'pro'], env),
    runCli(['plan', 'Owner@Example.com', 'pro'], env),
    runCli(['pack', 'owner@example.com', '2500'], env),
  ])
  expect(stranger).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('No shop is owned by nobody@'),
  })
  expect(await owner.call('GET /merchants/:id/subscription', { id })).toMatchObject({
    planTier: 'pro',
    planExpiresAt: null,
    mintQuotaTotal: 22_500,
  })
  const { stdout } = await runCli(['plan', 'owner@example.com', 'basic', '--days', '30'], env)
  expect(stdout).toMatch(/^Harbour Roasters is on the basic plan until .+, with 4500 of 4500 mint quota left/)
})

it('grants through the module that RECEIPT_VERIFIER names', async () => {
  const RECEIPT_VERIFIER = moduleWith(`export default {
    verify: async (receipt) =>
      receipt === 'genuine' ? { storeTransactionId: 'shop:1', productId: 'gold-350', state: 'paid' } : null,
    readNotice: async () => null,
  }`)
  const server = await startProcess({ DATABASE_URL: await newPostgresUrl(), RECEIPT_VERIFIER })
  const buyer = await server.signIn('buyer@example.com')
  const fake = await standIn.api.call('POST /stand-in/receipts', { productId })
  expect((await buyer.send('POST /purchases/verify', { productId, ...fake })).body.code).toBe(
    'receipt-invalid',
  )
  await buyer.call('POST /purchases/verify', { productId, receipt: 'genuine' })
  expect(await buyer.call('GET /me')).toMatchObject({ gold: 350 })
})

it('will not start on a verifier that is missing, throws or lacks a function', async () => {
  const sources = ['throw new Error("no key")', 'export const verify = 1', 'export default { verify() {} }']
  for (const file of [join(scratchFolder(), 'absent.mjs'), ...sources.map(moduleWith)]) {
    await expect(loadReceiptVerifier(file)).rejects.toThrow(SetupError)
  }
})
