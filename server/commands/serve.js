import { startServer } from '../app.js';
import { openContext } from '../context.js';
import { readSettings } from '../settings.js';
import { closeOnSignal } from './shutdown.js';

export async function serve() {
  const { app } = await startServer(await openContext(readSettings(process.env)));
  closeOnSignal(app);
}
