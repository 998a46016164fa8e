import type { Command as Program } from 'commander'
import { restoreBackup } from '../backup/restore'
import { writeBackup } from '../backup/write'
import { withDatabase } from './services'

export function addBackupCommands(program: Program): void {
  program
    .command('backup')
    .description('save all data, pictures included, to one file')
    .argument('<file>', 'the file to create, such as stamps.backup.gz')
    .addHelpText(
      'after',
      '\nOn PostgreSQL the servers can keep running. On the embedded database, stop the server first.',
    )
    .action(async (file: string) => {
      await withDatabase((db) => writeBackup(db, file))
      console.log(`Saved ${file}. It holds e-mail addresses and coupon codes, so keep it private.`)
    })

  program
    .command('restore')
    .description('load a backup into a new DATA_DIR or an empty PostgreSQL database')
    .argument('<file>', 'a file that `backup` wrote, from either kind of database')
    .action(async (file: string) => {
      await withDatabase((db) => restoreBackup(db, file), { mayCreate: true })
      console.log(`Restored ${file}.`)
    })
}
