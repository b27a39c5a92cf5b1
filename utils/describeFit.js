import { CATEGORY_APPEARANCE } from '../constants/partCategories';
import { formatFormFactors } from './describePart';
import { formatPriceDifference } from './formatMoney';
import { formatCount, formatList } from './formatText';

const FAILURE_SENTENCES = {
  gpu_length: ({ required, available }) =>
    `Graphics card is ${required} mm long; this case takes ${available} mm`,
  gpu_slots: ({ required, available }) =>
    `Graphics card is ${required} slots thick; this case takes ${available}`,
  cooler_height: ({ required, available }) =>
    `Cooler is ${required} mm tall; this case takes ${available} mm`,
  motherboard_form_factor: ({ required, available }) =>
    `Motherboard is ${formatFormFactors(required)}; this case takes ${formatFormFactors(available)}`,
  motherboard_socket: ({ required, available }) =>
    `Processor needs socket ${required}; the motherboard has ${available}`,
  cooler_socket: ({ required }) => `Cooler doesn’t attach to socket ${required}`,
  memory_type: ({ required, available }) =>
    `Motherboard needs ${required} memory; this memory is ${available}`,
  psu_form_factor: ({ required, available }) =>
    `Power supply is ${formatFormFactors(required)} size; this case takes ${formatFormFactors(available)}`,
  psu_length: ({ required, available }) =>
    `Power supply is ${required} mm long; this case takes ${available} mm`,
  psu_watts: ({ required, available }) =>
    `Parts need a ${Math.ceil(required)} W power supply; this one gives ${available} W`,
  psu_8pin: ({ required, available }) =>
    `Graphics card needs ${formatCount(required, '8-pin cable')}; the power supply has ${available}`,
  psu_16pin: ({ required, available }) =>
    `Graphics card needs ${formatCount(required, '16-pin cable')}; the power supply has ${available}`,
  no_candidate: ({ category }) =>
    `${CATEGORY_APPEARANCE[category].name}: we don’t list one for this tier at the moment`,
  case_unavailable: () => 'We no longer list the case you picked',
  no_case_fits: () => 'None of our cases takes this tier’s parts at the moment',
};

const UNCHECKED_ITEMS = {
  psu_8pin: 'the power supply’s 8-pin cables',
  psu_16pin: 'the power supply’s 16-pin cable',
  gpu_slots: 'the graphics card’s thickness',
  psu_length: 'the power supply’s length',
  ram_clearance: 'the gap between memory and cooler',
  bios_version: 'the motherboard’s BIOS version',
};

/** @param {import('../recommender/types').FailureReason} reason */
export function describeFailureReason(reason) {
  return FAILURE_SENTENCES[reason.code](reason);
}

/** Joins several reasons into sentences. */
export function describeFailureReasons(reasons) {
  return reasons.map((reason) => `${describeFailureReason(reason)}.`).join(' ');
}

/** @param {import('../recommender/recommendBuild').GpuSwap} gpuSwap */
export function describeGpuSwap({ reasons, priceDifferencePence }, selectedGpu) {
  const isShorter = reasons.some((reason) => reason.code === 'gpu_length');
  return `Needs a ${isShorter ? 'shorter' : 'different'} graphics card: the ${selectedGpu.name}, for ${formatPriceDifference(priceDifferencePence)}`;
}

/** Lists what the compatibility checks have no data for. */
export function describeUnchecked(codes) {
  const items = formatList(codes.map((code) => UNCHECKED_ITEMS[code]));
  return `Not checked: ${items}. The makers’ product pages list these, and the seller can confirm that the board’s BIOS (its built-in software) supports your processor.`;
}
