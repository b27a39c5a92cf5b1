import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createCatalogue } from '../support/catalogueFactories';

const SCRIPT_PATH = join(__dirname, '../../scripts/checkCatalogue.mjs');
const FROZEN_CATALOGUE_PATH = join(__dirname, '../fixtures/catalogue.json');
const temporaryDirectory = mkdtempSync(join(tmpdir(), 'kitted-check-'));

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function runScript(...args) {
  return new Promise((resolve) => {
    execFile(process.execPath, [SCRIPT_PATH, ...args], (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

function checkContent(content) {
  const path = join(temporaryDirectory, 'catalogue.json');
  writeFileSync(path, JSON.stringify(content));
  return runScript(path);
}

async function checkResponse(statusCode, content) {
  const server = createServer((_, response) =>
    response.writeHead(statusCode).end(JSON.stringify(content)),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const result = await runScript(`http://127.0.0.1:${server.address().port}/catalogue`);
  server.close();
  return result;
}

function createCompleteCatalogue(overrides) {
  return createCatalogue({
    gpu: [{ pricePence: 40_000 }],
    storage: [2, 4, 8].map((capacityTb) => ({ id: `${capacityTb}tb`, capacityTb })),
    ...overrides,
  });
}

test("prints each tier's total by case", async () => {
  expect(await runScript(FROZEN_CATALOGUE_PATH)).toMatchObject({
    exitCode: 0,
    stdout: expect.stringMatching(/NZXT H3 Flow +£863 +£1,402 +£1,638 +£2,201 +£3,413 +£7,954/),
  });
});

test('passes a catalogue from a URL whose integrated graphics saves exactly £400', async () => {
  expect((await checkResponse(200, createCompleteCatalogue())).exitCode).toBe(0);
});

test('fails when integrated graphics saves less than £400', async () => {
  const catalogue = createCompleteCatalogue({ gpu: [{ pricePence: 39_999 }] });
  expect(await checkContent(catalogue)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('saves £399.99'),
  });
});

test('fails when a tier has no build', async () => {
  const catalogue = createCompleteCatalogue({ candidatesByTier: { raider: { psu: [] } } });
  expect(await checkContent(catalogue)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Tier raider has no 2TB build'),
  });
});

test.each([
  ['Usage:', () => runScript()],
  ['ENOENT', () => runScript(join(temporaryDirectory, 'missing.json'))],
  ['not a catalogue', () => checkContent({ version: 'report' })],
  ['ends in /catalogue', () => checkResponse(404, {})],
  ['HTTP status 503', () => checkResponse(503, {})],
])('exits with 2 and reports "%s"', async (expected, run) => {
  expect(await run()).toMatchObject({ exitCode: 2, stderr: expect.stringContaining(expected) });
});
