const MOST_REMEMBERED = 5000

/** Keeps a pure function's answers, for calendar sums that every check-in repeats. Do not change an answer. */
export function remembered<Key extends string | number, Answer>(
  work: (key: Key) => Answer,
): (key: Key) => Answer {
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
