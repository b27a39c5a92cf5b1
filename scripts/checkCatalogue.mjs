// Runs the app's recommender on a catalogue. Exit status: 0 passed, 1 failed, 2 could not be read.
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { STORAGE_SIZES_TB, TIERS } from '../recommender/constants.js';
import { indexCatalogue } from '../recommender/indexCatalogue.js';
import { isIgpuAvailable } from '../recommender/isIgpuAvailable.js';
import { recommendBuild } from '../recommender/recommendBuild.js';
import { formatPounds } from '../utils/formatMoney.js';

const USAGE = 'Usage: npm run catalogue:check -- FILE_OR_URL';
const MIN_IGPU_SAVING_PENCE = 40_000;
const FETCH_TIMEOUT_MS = 30_000;
const REQUIRED_ARRAYS = ['parts', 'tierRules', 'games', 'benchmarks', 'benchmarkConditions'];

const SCOUT_INPUT = {
  gameIds: [],
  resolution: '1080p',
  streaming: false,
  storageTb: STORAGE_SIZES_TB[0],
  caseId: null,
  tierChoice: 'scout',
  igpuMode: false,
};

async function readSource(source) {
  if (!/^https?:\/\//i.test(source)) {
    // npm runs scripts in the package root and gives the caller's directory as INIT_CWD.
    return readFile(resolve(process.env.INIT_CWD ?? '.', source), 'utf8');
  }
  const response = await fetch(source, { signal: AbortSignal.timeout(FETCH_TIMEOUT_MS) });
  if (response.status === 404) {
    throw new Error("HTTP status 404. A catalogue's address is the API's and ends in /catalogue");
  }
  if (!response.ok) throw new Error(`HTTP status ${response.status}`);
  return response.text();
}

async function loadCatalogueIndex(source) {
  const catalogue = JSON.parse(await readSource(source));
  const missingKey = REQUIRED_ARRAYS.find((key) => !Array.isArray(catalogue?.[key]));
  if (missingKey) throw new Error(`not a catalogue: "${missingKey}" is not an array`);
  return indexCatalogue(catalogue);
}

/** Returns `undefined` when no build exists. */
function getBuildTotalPence(catalogueIndex, inputChange) {
  return recommendBuild(catalogueIndex, { ...SCOUT_INPUT, ...inputChange }).totalPence;
}

function printTotals(catalogueIndex) {
  const columns = [
    ['integrated', { igpuMode: true }],
    ...TIERS.map((tier) => [tier, { tierChoice: tier }]),
  ];
  const cases = catalogueIndex.curatedCases;
  const nameWidth = Math.max(...cases.map((casePart) => casePart.name.length), 0);
  const printRow = (name, cells) =>
    console.log(name.padEnd(nameWidth) + cells.map((cell) => cell.padStart(12)).join(''));

  console.log(`Catalogue ${catalogueIndex.version}: totals with ${SCOUT_INPUT.storageTb}TB\n`);
  printRow(
    '',
    columns.map(([heading]) => heading),
  );
  for (const { id: caseId, name } of cases) {
    const totals = columns.map(([, change]) =>
      getBuildTotalPence(catalogueIndex, { ...change, caseId }),
    );
    printRow(
      name,
      totals.map((totalPence) => (totalPence === undefined ? 'no fit' : formatPounds(totalPence))),
    );
  }
}

function findTierProblems(catalogueIndex) {
  return TIERS.flatMap((tier) =>
    STORAGE_SIZES_TB.filter(
      (storageTb) =>
        getBuildTotalPence(catalogueIndex, { tierChoice: tier, storageTb }) === undefined,
    ).map((storageTb) => `Tier ${tier} has no ${storageTb}TB build in any curated case.`),
  );
}

function findIgpuProblems(catalogueIndex) {
  if (getBuildTotalPence(catalogueIndex, { igpuMode: true }) === undefined) {
    return ['Integrated graphics has no build in any curated case.'];
  }
  return catalogueIndex.curatedCases.flatMap(({ id: caseId, name }) => {
    const cardPence = getBuildTotalPence(catalogueIndex, { caseId });
    const igpuPence = getBuildTotalPence(catalogueIndex, { caseId, igpuMode: true });
    if (cardPence === undefined || igpuPence === undefined) return [];
    const savingPence = cardPence - igpuPence;
    if (savingPence >= MIN_IGPU_SAVING_PENCE) return [];
    const saving = `£${(savingPence / 100).toFixed(2)}`;
    const minimum = formatPounds(MIN_IGPU_SAVING_PENCE);
    return [`Integrated graphics saves ${saving} in ${name}; the minimum is ${minimum}.`];
  });
}

function checkCatalogue(catalogueIndex) {
  const missingTiers = TIERS.filter((tier) => !catalogueIndex.tierRules[tier]);
  if (missingTiers.length > 0) return missingTiers.map((tier) => `Tier ${tier} has no rule.`);
  if (!isIgpuAvailable(catalogueIndex, SCOUT_INPUT)) return ['Tier scout has no listed APU.'];
  printTotals(catalogueIndex);
  return [...findTierProblems(catalogueIndex), ...findIgpuProblems(catalogueIndex)];
}

async function main(args) {
  if (args.length !== 1) {
    console.error(USAGE);
    return 2;
  }
  let catalogueIndex;
  try {
    catalogueIndex = await loadCatalogueIndex(args[0]);
  } catch (error) {
    console.error(`Cannot read ${args[0]}: ${error.cause?.message || error.message}`);
    return 2;
  }
  const problems = checkCatalogue(catalogueIndex);
  if (problems.length > 0) {
    console.error(`\n${problems.join('\n')}`);
    return 1;
  }
  console.log('\nEvery tier has a build, and integrated graphics saves enough in every case.');
  return 0;
}

process.exitCode = await main(process.argv.slice(2));
