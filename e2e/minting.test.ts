import sharp from 'sharp'
import { expect, test } from 'vitest'
import { expectAccessible, fill, see, seeNo, shot, tap, useApp } from './support'

const { world, open } = useApp()

test('a free shop that picks a rare item sees "Upgrade plan", and can mint once it picks uncommon', async () => {
  const { owner, merchantId: id } = await world.shop({ planTier: 'free' })
  const page = await open(owner, { path: 'shop/items' })
  await tap(page, 'Mint an item')
  await tap(page, 'Collectible', 'radio')
  await fill(page, 'Name', 'Tide glass')
  await tap(page, 'Rare', 'radio')
  await see(page, 'Upgrade plan')
  await page.getByRole('button', { name: 'Mint', exact: true, disabled: true }).waitFor()
  await shot(page, 'minter-blocked')
  await expectAccessible(page)
  await tap(page, 'Upgrade plan')
  await page.waitForURL(/plan/)
  await tap(page, 'Back')

  await tap(page, 'Uncommon', 'radio')
  await fill(page, 'Supply', '201')
  await see(page, 'This needs 201 of your mint quota, and 200 is left.')
  await fill(page, 'Supply', '50')
  const chooser = page.waitForEvent('filechooser')
  await tap(page, 'Choose a picture')
  const photo = sharp({ create: { width: 1600, height: 1200, channels: 3, background: 'teal' } })
  await (
    await chooser
  ).setFiles({ name: 'glass.jpg', mimeType: 'image/jpeg', buffer: await photo.jpeg().toBuffer() })
  await page.getByRole('button', { name: 'Remove the picture' }).waitFor()
  await tap(page, 'On a date', 'radio')
  await fill(page, 'Last day', '5/6/2027')
  await tap(page, 'Mint')
  await see(page, 'That could be Jun 5, 2027 or May 6, 2027. Choose one.')
  await shot(page, 'minter-date')
  await tap(page, 'Jun 5, 2027', 'radio')
  await tap(page, 'Mint')
  await see(page, '150 of 200 left')
  await shot(page, 'minter-items')
  const [minted] = (await owner.call('GET /merchants/:id/templates', { id })).items
  expect(minted).toMatchObject({
    name: 'Tide glass',
    rarity: 'uncommon',
    supply: 50,
    expiresOn: '2027-06-05',
  })
  expect(minted?.imageUrl).toMatch(/^\/pictures\//)
})

test('an owner builds a gacha from its odds, renames it and retires it', async () => {
  const { owner, merchantId: id, mint } = await world.shop()
  await mint('collectible', { name: 'Tide glass', rarity: 'epic', supply: 50 })
  const page = await open(owner, { path: 'shop/items', theme: 'light' })
  await tap(page, 'Mint an item')
  await tap(page, 'Gacha', 'radio')
  await fill(page, 'Name', 'Bean machine')
  await tap(page, 'Add a prize')
  await tap(page, 'Tide glass')
  await tap(page, 'Mint')
  await see(page, 'Prizes: Add a prize with no supply limit, so that the pool cannot run dry.')
  // A prize that does not exist yet is minted over the gacha's form, which keeps what was typed.
  await tap(page, 'Add a prize')
  await tap(page, 'Mint an item')
  await fill(page, 'Name', 'Extra shot')
  await tap(page, 'Mint')
  await see(page, 'Extra shot is minted.')
  await tap(page, 'Add a prize')
  await tap(page, 'Extra shot')
  await fill(page, 'Weight of Extra shot', '15')
  await see(page, '75%')
  await shot(page, 'minter-pool')
  await tap(page, 'Mint')
  await see(page, 'Bean machine is minted.')

  await tap(page, 'Bean machine')
  await fill(page, 'Name', 'Lucky beans')
  await tap(page, 'Save')
  await see(page, 'Changes saved.')
  await tap(page, 'Lucky beans')
  await tap(page, 'Retire this item')
  await tap(page, 'Retire')
  await see(page, /^Retired on/)
  const [gacha] = (await owner.call('GET /merchants/:id/templates', { id, status: 'past' })).items
  expect(gacha).toMatchObject({
    name: 'Lucky beans',
    stampCost: 3,
    gachaPool: [{ weight: 5 }, { weight: 15 }],
  })
})

test('a new owner starts a working card on one screen, and retires it', async () => {
  const { owner, merchantId: id } = await world.shop({ planTier: 'free' })
  const page = await open(owner, { path: 'shop/cards' })
  await tap(page, 'One of my items', 'radio')
  await tap(page, 'Start the card')
  await see(page, 'Reward item: Choose one.')
  await tap(page, 'A new coupon', 'radio')
  await seeNo(page, /Choose one/)
  await fill(page, 'What a full card earns', 'Free flat white')
  await tap(page, 'Fewer: Stamps to fill it')
  await see(page, 'For 9 stamps')
  await shot(page, 'card-builder')
  await tap(page, 'Start the card')
  await see(page, 'Add a card')
  await shot(page, 'card-list')
  const { items } = await owner.call('GET /merchants/:id/templates', { id })
  expect(items.map((item) => item.name)).toEqual(['Free flat white', 'Loyalty stamp'])
  await tap(page, 'Retire the card for Free flat white')
  await tap(page, 'Retire')
  await see(page, 'Retired. Customers can redeem it until Apr 9, 2027.')
})
