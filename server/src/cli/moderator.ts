import { cleanEmail } from '@stamp/core/rules/account'
import type { Command as Program } from 'commander'
import { sql } from '../db/sql'
import { SetupError } from '../setup-error'
import { withServices } from './services'

export function addModeratorCommand(program: Program): void {
  program
    .command('moderator')
    .description('give a user the moderator role, or take it away')
    .argument('<email>', 'the address they sign in with')
    .option('--remove', 'take the role away')
    .action((email: string, { remove }: { remove?: true }) =>
      withServices(async ({ db }) => {
        const user = await db.row<{ handle: string }>(sql`
          UPDATE users SET roles = array_remove(roles, 'moderator') || ${remove ? [] : ['moderator']}::text[]
          WHERE email = ${cleanEmail(email)} RETURNING handle`)
        if (!user) throw new SetupError(`No account uses ${email}. They must sign in once first.`)
        console.log(`@${user.handle} is ${remove ? 'no longer' : 'now'} a moderator.`)
      }),
    )
}
