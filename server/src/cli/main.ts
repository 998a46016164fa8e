#!/usr/bin/env node
import { program } from 'commander'
import { WEB_DIR } from '../paths'
import { startRealServer } from '../real-server'
import { readSettings, serverSettings } from '../settings'
import { addOperatorCommands } from './operator'
import { closeOnSignal, exitWith, say } from './process'

program
  .name('loyalty-stamp')
  .description('The Location Loyalty Stamp server. Its settings come from environment variables.')

program
  .command('start', { isDefault: true })
  .description('serve the API and the web app (the default)')
  .action(async () => {
    const settings = readSettings(serverSettings, process.env)
    say('Opening the database…')
    const server = await startRealServer(settings, WEB_DIR)
    closeOnSignal(server)
    say(`Loyalty Stamp is running at ${server.url}`)
    if (!settings.SMTP_URL) say('SMTP_URL is not set, so sign-in codes are printed here.')
  })

addOperatorCommands(program)
program.parseAsync().catch(exitWith)
