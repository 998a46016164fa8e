const MOST_REMEMBERED = 5000

/** Keeps a pure function's answers, up to a limit. They are shared, so never change one. */
export function remembered<Key, Answer>(work: (key: Key) => Answer): (key: Key) => Answer {
  const answers = new Map<Key, Answer>()
  return (key) => {
    let answer = answers.get(key)
    if (answer === undefined) {
      if (answers.size >= MOST_REMEMBERED) answers.clear()
      answers.set(key, (answer = work(key)))
    }
    return answer
  }
}
