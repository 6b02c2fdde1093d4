import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { LIMITS } from '../../domain/limits.js';
import { assertRefused } from '../support/client.js';
import { emptyPlaces, installOffice } from '../support/ops/installed-office.js';
import { eventually, serve } from '../support/ops/program.js';
import { caseBody } from '../support/records.js';
import { fileForm, PDF_BYTES, phonePhoto, picture } from '../support/uploads.js';

const onLinux = { skip: !existsSync('/proc/self/status') && 'peaks are read from /proc' };
const emptyPlace = emptyPlaces();

const childrenOf = (pid) =>
  readFileSync(`/proc/${pid}/task/${pid}/children`, 'utf8').match(/\d+/g) ?? [];

function peakMegabytes(pid) {
  try {
    return /VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${pid}/status`, 'utf8'))[1] / 1024;
  } catch {
    // A child can end between being listed and being read.
    return 0;
  }
}

async function startOffice(t) {
  const env = await emptyPlace();
  const office = await installOffice(env);
  const server = await serve(env, t);
  const secretary = office.as(server.url, 'secretary');
  async function attach(content) {
    const { id } = await secretary.ok.post('/cases', caseBody());
    return secretary.post(`/cases/${id}/attachments`, fileForm(content));
  }
  const setLogo = (logo) => office.as(server.url, 'admin').post('/council/logo', fileForm(logo));

  /** Every upload must succeed, with neither the server nor a child of it past 512 MB. */
  async function assertAllFit(uploads) {
    let child = 0;
    const watch = () => (child = Math.max(child, ...childrenOf(server.pid).map(peakMegabytes)));
    const timer = setInterval(watch, 20);
    const answers = await Promise.all(uploads).finally(() => clearInterval(timer));
    const peaks = [peakMegabytes(server.pid), child].map(Math.round);
    t.diagnostic(`server ${peaks[0]} MB, child ${peaks[1]} MB`);
    assert.deepEqual([...new Set(answers.map(({ status }) => status))], [200]);
    assert.ok(peaks[0] > 0 && Math.max(...peaks) <= 512, `${peaks} MB`);
    assert.doesNotMatch(readdirSync(env.DATA_DIR).join(), /\.upload/);
  }
  return { server, attach, setLogo, assertAllFit };
}

const times = (count, make) => Array.from({ length: count }, make);
const padded = (content) => Buffer.concat([content], LIMITS.attachmentBytes);

test('ten 48-megapixel photos and three such logos arrive at once', onLinux, async (t) => {
  const { attach, setLogo, assertAllFit } = await startOffice(t);
  const photo = await phonePhoto(8000, 6000);
  const progressive = await picture('navy', 8000, 6000).jpeg({ progressive: true }).toBuffer();
  await assertAllFit([
    ...times(10, (_, index) => attach(padded(index < 8 ? photo : progressive))),
    ...times(3, () => setLogo(progressive)),
  ]);
});

test('sixty files of 10 MB arrive at once', onLinux, async (t) => {
  const { attach, assertAllFit } = await startOffice(t);
  const pdf = padded(PDF_BYTES);
  await assertAllFit(times(60, () => attach(pdf)));
});

test('a small file that would take too much memory to decode is refused', async (t) => {
  const { attach } = await startOffice(t);
  const fullColour = { progressive: true, chromaSubsampling: '4:4:4' };
  for (const costly of [
    picture('navy', 6000, 6000).jpeg(fullColour),
    picture('navy', 30_000, 9).png(),
  ]) {
    assertRefused(await attach(await costly.toBuffer()), 422, 'image_unreadable');
  }
});

test('a photo whose decoder is killed can be sent again', onLinux, async (t) => {
  const { server, attach } = await startOffice(t);
  const photo = await phonePhoto(8000, 6000);
  const sending = attach(photo);
  process.kill(await eventually(() => childrenOf(server.pid)[0], 'a decoder started'), 'SIGKILL');
  assertRefused(await sending, 503, 'unavailable');
  assert.equal((await attach(photo)).status, 200);
});
