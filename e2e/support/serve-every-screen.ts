// For the phone's tests, which cannot import the server: serves the demo, and prints where each screen is.
import { startStandIn } from '../../server/src/stand-in/start'
import { arrangeEveryScreen } from './every-screen'

const server = await startStandIn({ demo: true, heldAt: new Date('2027-03-10T12:00:00Z') })
const { playerRound, ownerRound, branch } = await arrangeEveryScreen(server)
console.log(JSON.stringify({ url: server.url, place: branch, rounds: [playerRound, ownerRound] }))
process.stdin.on('end', () => process.exit()).resume()
