/** @import { BuildParts, Candidates, Part } from './types.js' */
import { findMinBy, memoizeBy } from './collections.js';
import { CASE_RULES, CONNECTOR_RULES, RULES, filterByRules, isRuleMet } from './rules.js';

// Each search below is memoised on the only specifications that its rules read. Those have few
// distinct values, which keeps selection linear in the number of candidates.
const getSocket = (cpu) => cpu.specs.socket;
const getMemoryType = (motherboard) => motherboard.specs.memoryType;
const getConnectorKey = (gpu) => gpu && `${gpu.specs.pcie8pinCount}|${gpu.specs.pcie16pinCount}`;

/**
 * Returns each CPU that has a motherboard, cooler and RAM, with the cheapest of those.
 *
 * @param {Candidates} candidates
 * @returns {{cpu: Part, platform: {motherboard: Part, cooler: Part, ram: Part}}[]}
 */
export function getCpuOptions(candidates) {
  const findRam = memoizeBy(getMemoryType, (motherboard) =>
    candidates.ram.find((ram) => isRuleMet(RULES.memoryType, { motherboard, ram })),
  );
  const findPlatform = memoizeBy(getSocket, (cpu) => {
    const motherboard = candidates.motherboard.find(
      (board) => isRuleMet(RULES.motherboardSocket, { cpu, motherboard: board }) && findRam(board),
    );
    const cooler = candidates.cooler.find((candidate) =>
      isRuleMet(RULES.coolerSocket, { cpu, cooler: candidate }),
    );
    return motherboard && cooler && { motherboard, cooler, ram: findRam(motherboard) };
  });
  return candidates.cpu
    .map((cpu) => ({ cpu, platform: findPlatform(cpu) }))
    .filter((option) => option.platform);
}

/**
 * Returns the cheapest GPU, then CPU, then PSU that meet the power rules together.
 *
 * @param {Pick<Candidates, 'cpu' | 'gpu' | 'psu'>} candidates `cpu` must not be empty.
 * @returns {Pick<BuildParts, 'cpu' | 'gpu' | 'psu'> | null}
 */
export function selectPoweredParts(candidates) {
  const lowestPowerCpu = findMinBy(candidates.cpu, (cpu) => cpu.specs.tdpW);
  const getSupply = memoizeBy(getConnectorKey, (gpu) => {
    const psus = filterByRules(candidates.psu, 'psu', CONNECTOR_RULES, { gpu });
    return { psus, largestPsu: findMinBy(psus, (psu) => -psu.specs.watts) };
  });
  const isPowered = (cpu, gpu, psu) => Boolean(psu) && isRuleMet(RULES.psuWatts, { cpu, gpu, psu });

  const gpu = candidates.gpu.find((candidate) =>
    isPowered(lowestPowerCpu, candidate, getSupply(candidate).largestPsu),
  );
  if (gpu === undefined) return null;
  const { psus, largestPsu } = getSupply(gpu);
  const cpu = candidates.cpu.find((candidate) => isPowered(candidate, gpu, largestPsu));
  return { cpu, gpu, psu: psus.find((candidate) => isPowered(cpu, gpu, candidate)) };
}

/**
 * Selects parts without the limits of a case.
 *
 * @param {Candidates} candidates
 * @returns {Omit<BuildParts, 'case'> | null}
 */
export function selectInternalParts(candidates) {
  const cpuOptions = getCpuOptions(candidates);
  if (cpuOptions.length === 0 || candidates.storage.length === 0) return null;
  const powered = selectPoweredParts({
    cpu: cpuOptions.map((option) => option.cpu),
    gpu: candidates.gpu,
    psu: candidates.psu,
  });
  if (!powered) return null;
  const { platform } = cpuOptions.find((option) => option.cpu === powered.cpu);
  return { ...powered, ...platform, storage: candidates.storage[0] };
}

/**
 * In the order GPU, CPU, motherboard, cooler, RAM, storage, PSU, takes the cheapest candidate for
 * which a complete build exists.
 *
 * @param {Candidates} candidates
 * @param {Part} casePart
 * @returns {BuildParts | null} `null` when no build exists.
 */
export function selectParts(candidates, casePart) {
  const fitting = { ...candidates };
  for (const [category, rules] of Object.entries(CASE_RULES)) {
    fitting[category] = filterByRules(candidates[category], category, rules, { case: casePart });
    if (fitting[category].length === 0) return null;
  }
  const internalParts = selectInternalParts(fitting);
  return internalParts && { ...internalParts, case: casePart };
}
