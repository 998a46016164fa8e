import type { Database, SharedTransaction, Transaction } from './database'
import { isOutage } from './errors'
import { gathering } from './gather'

/** More would leave the other connections, and so the database's other cores, idle. */
const MOST_SHARING = 8

interface Job {
  rowId: string
  work: (tx: Transaction) => Promise<unknown>
}

/** Work that arrives together shares its round trips and its commit. If any of it fails, each runs alone. */
export function sharing(transaction: Database['transaction']): SharedTransaction {
  const alone = ({ work }: Job): Promise<unknown> => transaction(work)

  function start(jobs: readonly Job[]): Promise<unknown>[] {
    // A transaction's locks do not hold against itself, so two jobs on one row must not share it.
    const members = [...new Map(jobs.map((job) => [job.rowId, job])).values()]
    if (members.length === 1) return jobs.map(alone)
    members.sort((one, other) => (one.rowId < other.rowId ? -1 : 1))
    const together = transaction((tx) => Promise.all(members.map(({ work }) => work(tx))))
    return jobs.map((job) => {
      if (!members.includes(job)) return alone(job)
      return together.then(
        (results) => results[members.indexOf(job)],
        // After an outage nobody knows whether the commit happened.
        (error: unknown) => (isOutage(error) ? Promise.reject(error as Error) : alone(job)),
      )
    })
  }

  const join = gathering(start, MOST_SHARING)
  return <Result>(rowId: string, work: (tx: Transaction) => Promise<Result>) =>
    join({ rowId, work }) as Promise<Result>
}
