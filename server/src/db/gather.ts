import DataLoader from 'dataloader'

/**
 * Hands `answer` all that was asked in one turn of the event loop, and never waits for more. A quiet server
 * therefore works one request at a time, and a busy one does more with each round trip.
 */
export function gathering<Question, Answer>(
  answer: (questions: readonly Question[]) => Promise<Answer>[],
  most: number,
): (question: Question) => Promise<Answer> {
  const loader = new DataLoader((questions: readonly Question[]) => Promise.resolve(answer(questions)), {
    cache: false,
    maxBatchSize: most,
    batchScheduleFn: setImmediate,
  })
  return async (question) => loader.load(question)
}
