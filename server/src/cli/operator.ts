import type { Command as Program } from 'commander'
import { audit } from '../economy/audit'
import { features } from '../features/index'
import { addBackupCommands } from './backup'
import { addGrantCommands } from './grants'
import { addModeratorCommand } from './moderator'
import { withServices } from './services'

export function addOperatorCommands(program: Program): void {
  program
    .command('audit')
    .description('check that balances equal their ledgers, supply holds and each item has one owner')
    .action(() =>
      withServices(async ({ db }) => {
        const faults = await audit(db, features)
        for (const { fault, ids } of faults) console.log(`${fault}: ${ids.join(', ')}`)
        if (faults.length === 0) console.log('The audit found no faults.')
        else process.exitCode = 1
      }),
    )
  addBackupCommands(program)
  addModeratorCommand(program)
  addGrantCommands(program)
}
