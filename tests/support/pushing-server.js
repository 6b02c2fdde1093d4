// Started by startPushingServer in ./firebase.js.
import { startServer } from '../../server/app.js';
import { openContext } from '../../server/context.js';
import { readSettings } from '../../server/settings.js';
import { reachingFirebaseAt } from './firebase.js';

const { env, firebasePort, clockAhead = 0, neverSends } = JSON.parse(process.argv[2]);
const outside = { ...reachingFirebaseAt(firebasePort), now: () => Date.now() + clockAhead };
if (neverSends) outside.pushCredential.getAccessToken = () => new Promise(() => {});

const context = await openContext(readSettings(env), outside);
const { url } = await startServer(context);
process.on('message', async () => {
  const devices = await context.database.db.selectFrom('devices').select('pushToken').execute();
  process.send(devices.map(({ pushToken }) => pushToken));
});
process.on('disconnect', () => process.exit());
process.send(url);
