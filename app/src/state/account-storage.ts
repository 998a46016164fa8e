// What the phone keeps for the signed-in account. All of it is wiped when the session ends.
import AsyncStorage from '@react-native-async-storage/async-storage'
import { parseSaved, type Shape } from './shape'
import { currentStatus } from './store'

const ROOT = 'account/'
/** Android reads at most about 2 MB from one entry, and a character can take three bytes. */
const CHUNK_CHARACTERS = 400_000

let queue: Promise<unknown> = Promise.resolve()

/** In order, so that no write lands after a wipe. A full or broken disk only costs the saved copy. */
function inTurn<Result>(work: () => Promise<Result>): Promise<Result | null> {
  const done = queue.then(work).catch(() => null)
  queue = done
  return done
}

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)).sort()
}

/** The texts whose names start with `prefix`, by name. */
export async function readAccountTexts(userId: string, prefix: string): Promise<Map<string, string>> {
  const folder = `${ROOT}${userId}/`
  const chunks = await inTurn(async () => AsyncStorage.multiGet(await keysUnder(folder + prefix)))
  const texts = new Map<string, string>()
  for (const [key, chunk] of chunks ?? []) {
    const name = key.slice(folder.length, key.lastIndexOf('#'))
    texts.set(name, (texts.get(name) ?? '') + chunk)
  }
  return texts
}

/** An empty text removes the entry. Does nothing once that account has signed out. */
export async function writeAccountText(userId: string, name: string, text: string): Promise<void> {
  const { session } = currentStatus()
  if (session?.kind !== 'user' || session.userId !== userId) return
  const prefix = `${ROOT}${userId}/${name}#`
  // A chunk never ends inside a surrogate pair, which the native stores could not keep.
  const chunks = text.match(new RegExp(`[^]{1,${CHUNK_CHARACTERS}}[\\udc00-\\udfff]?`, 'g')) ?? []
  const entries = chunks.map((chunk, index): [string, string] => [
    prefix + String(index).padStart(2, '0'),
    chunk,
  ])
  await inTurn(async () => {
    const leftOver = (await keysUnder(prefix)).slice(entries.length)
    if (entries.length > 0) await AsyncStorage.multiSet(entries)
    if (leftOver.length > 0) await AsyncStorage.multiRemove(leftOver)
  })
}

export async function wipeAccountStorage(): Promise<void> {
  await inTurn(async () => {
    const keys = await keysUnder(ROOT)
    if (keys.length > 0) await AsyncStorage.multiRemove(keys)
  })
}

interface AccountFile<Value> {
  read: (userId: string) => Promise<Value | null>
  write: (userId: string, value: Value) => Promise<void>
}

/** One value that an area keeps on the phone for the signed-in account. */
export function accountFile<Value>(name: string, shape: Shape): AccountFile<Value> {
  const path = `file/${name}`
  return {
    read: async (userId) => parseSaved((await readAccountTexts(userId, `${path}#`)).get(path) ?? null, shape),
    write: (userId, value) => writeAccountText(userId, path, JSON.stringify(value)),
  }
}
