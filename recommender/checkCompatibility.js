/** @import { BuildParts, Violation } from './types.js' */
import {
  CASE_RULES,
  POWER_RULES,
  RULES,
  SOCKET_RULES,
  createViolation,
  getPowerDrawW,
  isRuleMet,
  isRuleUnchecked,
} from './rules.js';

const CASE_FIT_RULES = Object.values(CASE_RULES).flat();
const ALL_RULES = [...SOCKET_RULES, ...POWER_RULES, ...CASE_FIT_RULES];

// The catalogue has no data for these.
const NEVER_CHECKED_CODES = ['ram_clearance', 'bios_version'];

/**
 * @typedef {{isPassed: boolean, violations: Violation[]}} CheckOutcome
 * @typedef {{sizeMm: number, limitMm: number, spareMm: number}} Clearance
 *
 * @typedef {object} CompatibilityChecks
 * @property {CheckOutcome & {socket: string, memoryType: string}} socket
 * @property {CheckOutcome & {drawW: number, requiredW: number, psuW: number}} power
 * @property {CheckOutcome & {formFactor: string, gpu: Clearance | null, cooler: Clearance}} caseFit
 * @property {('psu_8pin' | 'psu_16pin' | 'gpu_slots' | 'psu_length' | 'ram_clearance'
 *   | 'bios_version')[]} notChecked
 */

function evaluateRules(rules, parts) {
  const violations = rules
    .filter((rule) => !isRuleMet(rule, parts))
    .map((rule) => createViolation(rule, parts));
  return { isPassed: violations.length === 0, violations };
}

function getClearance(rule, parts) {
  const sizeMm = rule.getRequired(parts);
  const limitMm = rule.getAvailable(parts);
  // Rounded to 0.1 mm, because 355 - 329.7 is 25.30000000000001 in floating point.
  return { sizeMm, limitMm, spareMm: Math.round((limitMm - sizeMm) * 10) / 10 };
}

/**
 * Runs the socket, power and case-fit checks on a complete set of parts.
 *
 * @param {BuildParts} parts
 * @returns {CompatibilityChecks}
 */
export function checkCompatibility(parts) {
  const uncheckedRules = ALL_RULES.filter((rule) => isRuleUnchecked(rule, parts));
  return {
    socket: {
      ...evaluateRules(SOCKET_RULES, parts),
      socket: parts.cpu.specs.socket,
      memoryType: parts.motherboard.specs.memoryType,
    },
    power: {
      ...evaluateRules(POWER_RULES, parts),
      drawW: getPowerDrawW(parts),
      requiredW: RULES.psuWatts.getRequired(parts),
      psuW: parts.psu.specs.watts,
    },
    caseFit: {
      ...evaluateRules(CASE_FIT_RULES, parts),
      formFactor: parts.motherboard.specs.formFactor,
      gpu: parts.gpu ? getClearance(RULES.gpuLength, parts) : null,
      cooler: getClearance(RULES.coolerHeight, parts),
    },
    notChecked: [...uncheckedRules.map((rule) => rule.code), ...NEVER_CHECKED_CODES],
  };
}
