/** @import { BuildParts, Part, PartCategory, Violation } from './types.js' */

// The motherboard, RAM, storage and fans.
const BASE_DRAW_W = 75;
const PSU_HEADROOM_FACTOR = 1.5;

/**
 * A compatibility rule. Its getters read only the parts that the rule relates, and return `null`
 * or `undefined` for a value that the catalogue does not state. An absent GPU requires nothing.
 *
 * @typedef {object} Rule
 * @property {string} code
 * @property {(parts: Partial<BuildParts>) => any} getRequired
 * @property {(parts: Partial<BuildParts>) => any} getAvailable
 * @property {(required: any, available: any) => boolean} compare
 */

const isAtMost = (required, available) => required <= available;
const isEqual = (required, available) => required === available;
const isIncluded = (required, available) => available.includes(required);

/** @param {Partial<BuildParts>} parts */
export function getPowerDrawW({ cpu, gpu }) {
  return cpu.specs.tdpW + (gpu ? gpu.specs.boardPowerW : 0) + BASE_DRAW_W;
}

/** @type {Record<string, Rule>} */
export const RULES = {
  motherboardSocket: {
    code: 'motherboard_socket',
    getRequired: (parts) => parts.cpu.specs.socket,
    getAvailable: (parts) => parts.motherboard.specs.socket,
    compare: isEqual,
  },
  coolerSocket: {
    code: 'cooler_socket',
    getRequired: (parts) => parts.cpu.specs.socket,
    getAvailable: (parts) => parts.cooler.specs.sockets,
    compare: isIncluded,
  },
  memoryType: {
    code: 'memory_type',
    getRequired: (parts) => parts.motherboard.specs.memoryType,
    getAvailable: (parts) => parts.ram.specs.memoryType,
    compare: isEqual,
  },
  psuWatts: {
    code: 'psu_watts',
    getRequired: (parts) => PSU_HEADROOM_FACTOR * getPowerDrawW(parts),
    getAvailable: (parts) => parts.psu.specs.watts,
    compare: isAtMost,
  },
  psu8pin: {
    code: 'psu_8pin',
    getRequired: (parts) => (parts.gpu ? parts.gpu.specs.pcie8pinCount : 0),
    getAvailable: (parts) => parts.psu.specs.pcie8pinCount,
    compare: isAtMost,
  },
  psu16pin: {
    code: 'psu_16pin',
    getRequired: (parts) => (parts.gpu ? parts.gpu.specs.pcie16pinCount : 0),
    getAvailable: (parts) => parts.psu.specs.pcie16pinCount,
    compare: isAtMost,
  },
  gpuLength: {
    code: 'gpu_length',
    getRequired: (parts) => (parts.gpu ? parts.gpu.specs.lengthMm : 0),
    getAvailable: (parts) => parts.case.specs.maxGpuMm,
    compare: isAtMost,
  },
  gpuSlots: {
    code: 'gpu_slots',
    getRequired: (parts) => (parts.gpu ? parts.gpu.specs.slotWidth : 0),
    getAvailable: (parts) => parts.case.specs.maxGpuSlots,
    compare: isAtMost,
  },
  coolerHeight: {
    code: 'cooler_height',
    getRequired: (parts) => parts.cooler.specs.heightMm,
    getAvailable: (parts) => parts.case.specs.maxCoolerMm,
    compare: isAtMost,
  },
  motherboardFormFactor: {
    code: 'motherboard_form_factor',
    getRequired: (parts) => parts.motherboard.specs.formFactor,
    getAvailable: (parts) => parts.case.specs.formFactors,
    compare: isIncluded,
  },
  psuFormFactor: {
    code: 'psu_form_factor',
    getRequired: (parts) => parts.psu.specs.formFactor,
    getAvailable: (parts) => parts.case.specs.psuFormFactors,
    compare: isIncluded,
  },
  psuLength: {
    code: 'psu_length',
    getRequired: (parts) => parts.psu.specs.lengthMm,
    getAvailable: (parts) => parts.case.specs.maxPsuMm,
    compare: isAtMost,
  },
};

/** The limits that a case sets on each category. */
export const CASE_RULES = {
  gpu: [RULES.gpuLength, RULES.gpuSlots],
  cooler: [RULES.coolerHeight],
  motherboard: [RULES.motherboardFormFactor],
  psu: [RULES.psuFormFactor, RULES.psuLength],
};

export const SOCKET_RULES = [RULES.motherboardSocket, RULES.coolerSocket, RULES.memoryType];
export const CONNECTOR_RULES = [RULES.psu8pin, RULES.psu16pin];
export const POWER_RULES = [RULES.psuWatts, ...CONNECTOR_RULES];

/**
 * An unknown value does not fail a rule.
 *
 * @param {Rule} rule
 * @param {Partial<BuildParts>} parts
 */
export function isRuleMet(rule, parts) {
  const required = rule.getRequired(parts);
  const available = rule.getAvailable(parts);
  return required == null || available == null || rule.compare(required, available);
}

/**
 * Whether an unknown value leaves the rule's outcome open. A requirement of 0 is always met.
 *
 * @param {Rule} rule
 * @param {Partial<BuildParts>} parts
 */
export function isRuleUnchecked(rule, parts) {
  const required = rule.getRequired(parts);
  return required == null || (required !== 0 && rule.getAvailable(parts) == null);
}

/**
 * @param {Rule} rule
 * @param {Partial<BuildParts>} parts
 * @returns {Violation}
 */
export function createViolation(rule, parts) {
  return {
    code: rule.code,
    required: rule.getRequired(parts),
    available: rule.getAvailable(parts),
  };
}

/**
 * Returns the candidates that meet every rule when added to `otherParts`, in their original order.
 *
 * @param {Part[]} candidates
 * @param {PartCategory} category
 * @param {Rule[]} rules
 * @param {Partial<BuildParts>} otherParts
 * @returns {Part[]}
 */
export function filterByRules(candidates, category, rules, otherParts) {
  // One object for the whole pass: a copy per candidate dominates the run time without a JIT.
  const parts = { ...otherParts };
  const isMet = (rule) => isRuleMet(rule, parts);
  return candidates.filter((candidate) => {
    parts[category] = candidate;
    return rules.every(isMet);
  });
}
