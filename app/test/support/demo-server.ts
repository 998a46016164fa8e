import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { request, type IncomingMessage } from 'node:http'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import { text } from 'node:stream/consumers'
import type { Point } from '@stamp/core/rules/distance'

interface Demo {
  url: string
  place: Point
  rounds: { person: { id: string; token: string }; paths: Record<string, string> }[]
}

/** Starts the real server with the demo town, and sends the app's requests to it. */
export async function startDemoServer() {
  const server = spawn(process.execPath, ['--import', 'tsx', 'e2e/support/serve-every-screen.ts'], {
    cwd: join(__dirname, '../../..'),
    stdio: ['pipe', 'pipe', 'inherit'],
  })
  const lines = createInterface(server.stdout)
  const [line] = await Promise.race([once(lines, 'line'), once(lines, 'close')])
  const demo = JSON.parse(line) as Demo
  const traffic = { inFlight: 0, refused: [] as string[] }

  async function nodeFetch(address: string, { method, headers, body }: RequestInit) {
    const { pathname, search } = new URL(address)
    traffic.inFlight += 1
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      request(demo.url + pathname + search, { method, headers: headers as Record<string, string> }, resolve)
        .on('error', reject)
        .end(body)
    })
    const answer = await text(response)
    traffic.inFlight -= 1
    const ok = (response.statusCode ?? 0) < 400
    if (!ok) traffic.refused.push(`${method} ${pathname}: ${answer}`)
    return {
      ok,
      headers: new Headers({ date: response.headers.date ?? '' }),
      json: async () => JSON.parse(answer),
    }
  }
  Object.assign(globalThis, { fetch: nodeFetch })

  return { ...demo, traffic, stop: () => void server.stdin.end() }
}
