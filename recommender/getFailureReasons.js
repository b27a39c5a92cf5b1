/** @import { Candidates, FailureReason, Part } from './types.js' */
import { findMinBy } from './collections.js';
import { CASE_RULES, POWER_RULES, RULES, createViolation, filterByRules } from './rules.js';
import { getCpuOptions, selectPoweredParts } from './selectParts.js';

function getShortfall({ required, available }) {
  return typeof required === 'number' ? required - available : 0;
}

/**
 * Applies `rules` in order. A rule that would leave no candidate becomes a reason and is skipped,
 * so that later rules are still reported.
 */
function applyRules(candidates, category, rules, otherParts) {
  const reasons = [];
  let remaining = candidates;
  for (const rule of rules) {
    const passing = filterByRules(remaining, category, [rule], otherParts);
    if (passing.length > 0) {
      remaining = passing;
      continue;
    }
    // The closest candidate must itself fail the rule, so an eliminated one counts only if all fail.
    const isMetByAny = filterByRules(candidates, category, [rule], otherParts).length > 0;
    const violations = (isMetByAny ? remaining : candidates).map((part) => ({
      ...createViolation(rule, { ...otherParts, [category]: part }),
      partId: part?.id,
    }));
    reasons.push(findMinBy(violations, getShortfall));
  }
  return { reasons, remaining };
}

/** Explains the cheapest CPU, given that no CPU has a motherboard, cooler and RAM. */
function getSocketReasons(candidates) {
  const cpu = candidates.cpu[0];
  const boards = applyRules(candidates.motherboard, 'motherboard', [RULES.motherboardSocket], {
    cpu,
  });
  const coolers = applyRules(candidates.cooler, 'cooler', [RULES.coolerSocket], { cpu });
  const socketReasons = [...boards.reasons, ...coolers.reasons];
  if (socketReasons.length > 0) return socketReasons;
  const motherboard = boards.remaining[0];
  return applyRules(candidates.ram, 'ram', [RULES.memoryType], { motherboard }).reasons;
}

function getPowerReasons(candidates) {
  if (selectPoweredParts(candidates)) return [];
  return applyRules(candidates.psu, 'psu', POWER_RULES, {
    cpu: findMinBy(candidates.cpu, (cpu) => cpu.specs.tdpW),
    gpu: findMinBy(candidates.gpu, (gpu) => gpu?.specs.boardPowerW ?? 0),
  }).reasons;
}

/**
 * Lists every limit that no candidate meets, with the closest candidate's value, in the order GPU
 * length, GPU slots, cooler height, motherboard, PSU. It is empty exactly when a build exists.
 *
 * @param {Candidates} candidates
 * @param {Part} casePart
 * @returns {FailureReason[]}
 */
export function getFailureReasons(candidates, casePart) {
  const emptyCategories = Object.keys(candidates).filter((key) => candidates[key].length === 0);
  if (emptyCategories.length > 0) {
    return emptyCategories.map((category) => ({ code: 'no_candidate', category }));
  }

  const remaining = { ...candidates };
  const caseReasons = {};
  for (const [category, rules] of Object.entries(CASE_RULES)) {
    const outcome = applyRules(candidates[category], category, rules, { case: casePart });
    remaining[category] = outcome.remaining;
    caseReasons[category] = outcome.reasons;
  }

  const supportedCpus = getCpuOptions(remaining).map((option) => option.cpu);
  const hasSupportedCpu = supportedCpus.length > 0;
  return [
    ...caseReasons.gpu,
    ...caseReasons.cooler,
    ...caseReasons.motherboard,
    ...(hasSupportedCpu ? [] : getSocketReasons(remaining)),
    ...caseReasons.psu,
    ...getPowerReasons(hasSupportedCpu ? { ...remaining, cpu: supportedCpus } : remaining),
  ];
}
