import { formatList } from './formatText';

const FORM_FACTOR_NAMES = {
  atx: 'ATX',
  matx: 'Micro-ATX',
  itx: 'Mini-ITX',
  sfx: 'SFX',
  'sfx-l': 'SFX-L',
};
const CASE_SIZES = { atx: 'ATX tower', matx: 'Micro-ATX, compact', itx: 'Mini-ITX, small' };

/** Names a motherboard or PSU form factor, or a list of them as alternatives. */
export function formatFormFactors(formFactors) {
  const names = [formFactors].flat().map((formFactor) => FORM_FACTOR_NAMES[formFactor]);
  return formatList(names, 'or');
}

/** Names a case's size by the largest motherboard that it takes. */
export function describeCaseSize({ formFactors }) {
  return CASE_SIZES[Object.keys(CASE_SIZES).find((size) => formFactors.includes(size))];
}

const KEY_SPECS = {
  cpu: (specs) => `${specs.coreCount} cores`,
  gpu: (specs) => `${specs.vramGb} GB`,
  motherboard: (specs) => formatFormFactors(specs.formFactor) + (specs.hasWifi ? ', Wi-Fi' : ''),
  ram: (specs) => `${specs.capacityGb} GB`,
  psu: (specs) => `${specs.watts} W`,
  case: describeCaseSize,
  cooler: (specs) => `${specs.heightMm} mm`,
  storage: (specs) => `${specs.capacityTb}TB`,
};

/** Returns the one specification that a part's row shows. */
export function describeKeySpec({ category, specs }) {
  return KEY_SPECS[category](specs);
}

function formatUnit(value, unit) {
  return value === null ? null : `${value} ${unit}`;
}

function formatYesNo(value) {
  return value ? 'Yes' : 'No';
}

const SPECIFICATIONS = {
  cpu: (specs) => ({
    Cores: specs.coreCount,
    Socket: specs.socket,
    'Rated power': formatUnit(specs.tdpW, 'W'),
    'Built-in graphics': formatYesNo(specs.hasIgpu),
  }),
  gpu: (specs) => ({
    Model: specs.gpuModel,
    'Video memory': formatUnit(specs.vramGb, 'GB'),
    Length: formatUnit(specs.lengthMm, 'mm'),
    Thickness: formatUnit(specs.slotWidth, 'slots'),
    'Rated power': formatUnit(specs.boardPowerW, 'W'),
    '8-pin power cables': specs.pcie8pinCount,
    '16-pin power cables': specs.pcie16pinCount,
  }),
  motherboard: (specs) => ({
    Socket: specs.socket,
    Chipset: specs.chipset,
    Size: formatFormFactors(specs.formFactor),
    'Memory type': specs.memoryType,
    'Wi-Fi': formatYesNo(specs.hasWifi),
  }),
  ram: (specs) => ({
    Capacity: formatUnit(specs.capacityGb, 'GB'),
    Sticks: specs.moduleCount,
    'Type and speed': `${specs.memoryType}-${specs.speedMts}`,
  }),
  psu: (specs) => ({
    Output: formatUnit(specs.watts, 'W'),
    Efficiency: specs.efficiency,
    Size: formatFormFactors(specs.formFactor),
    Length: formatUnit(specs.lengthMm, 'mm'),
    '8-pin graphics cables': specs.pcie8pinCount,
    '16-pin graphics cables': specs.pcie16pinCount,
  }),
  case: (specs) => ({
    'Height × width × depth': `${specs.heightMm} × ${specs.widthMm} × ${specs.depthMm} mm`,
    Motherboards: formatFormFactors(specs.formFactors),
    'Power supplies': formatFormFactors(specs.psuFormFactors),
    'Longest graphics card': formatUnit(specs.maxGpuMm, 'mm'),
    'Tallest cooler': formatUnit(specs.maxCoolerMm, 'mm'),
    'Fans included': specs.fanCount,
  }),
  cooler: (specs) => ({
    Height: formatUnit(specs.heightMm, 'mm'),
    Sockets: specs.sockets.join(', '),
  }),
  storage: (specs) => ({ Capacity: `${specs.capacityTb}TB`, Connection: specs.interface }),
};

/** Returns a part's known specifications as `[label, value]` pairs. */
export function listSpecifications({ category, specs }) {
  return Object.entries(SPECIFICATIONS[category](specs)).filter(([, value]) => value !== null);
}
