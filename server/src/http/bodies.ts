import { LIMITS } from '@stamp/core/rules/limits'
import express, { type Request, type Response } from 'express'
import { Refusal } from '../refusal'

export function tooLarge(limit: number): Refusal {
  return new Refusal('too-large', { limit: limit >= 1e6 ? `${limit / 1e6} MB` : `${limit / 1e3} kB` })
}

/** Fills `request.body` in the route's own format whatever the Content-Type, so that `curl -d` works. */
function bodyReader(
  parser: typeof express.raw,
  limit: number,
): (request: Request, response: Response) => Promise<void> {
  const parse = parser({ limit, type: () => true })
  return (request, response) =>
    new Promise((resolve, reject) => {
      parse(request, response, (error?: Error) => (error ? reject(error) : resolve()))
      // The parser would wait for the end of an oversized body before refusing it.
      let received = 0
      request.on('data', function count({ length }: Buffer) {
        received += length
        if (received <= limit) return
        request.off('data', count)
        reject(tooLarge(limit))
      })
    })
}

export const readJson = bodyReader(express.json, LIMITS.jsonBytes)
export const readPicture = bodyReader(express.raw, LIMITS.pictureBytes)
