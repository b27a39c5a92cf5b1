import { checkCompatibility } from '../../recommender/checkCompatibility';
import { createParts } from '../support/catalogueFactories';

test('passes all three checks and gives the numbers for the drawings', () => {
  const passed = { isPassed: true, violations: [] };
  expect(checkCompatibility(createParts({ gpu: { lengthMm: 329.7 } }))).toEqual({
    socket: { ...passed, socket: 'AM5', memoryType: 'DDR5' },
    power: { ...passed, drawW: 340, requiredW: 510, psuW: 850 },
    caseFit: {
      ...passed,
      formFactor: 'atx',
      gpu: { sizeMm: 329.7, limitMm: 355, spareMm: 25.3 },
      cooler: { sizeMm: 155, limitMm: 170, spareMm: 15 },
    },
    notChecked: ['ram_clearance', 'bios_version'],
  });
});

test.each([
  ['socket', 'motherboard_socket', { motherboard: { socket: 'AM4' } }],
  ['socket', 'cooler_socket', { cooler: { sockets: ['AM4'] } }],
  ['socket', 'memory_type', { ram: { memoryType: 'DDR4' } }],
  ['power', 'psu_watts', { psu: { watts: 509 } }],
  ['power', 'psu_8pin', { gpu: { pcie8pinCount: 5 } }],
  ['power', 'psu_16pin', { gpu: { pcie16pinCount: 2 } }],
  ['caseFit', 'gpu_length', { gpu: { lengthMm: 356 } }],
  ['caseFit', 'gpu_slots', { gpu: { slotWidth: 4.1 } }],
  ['caseFit', 'cooler_height', { cooler: { heightMm: 171 } }],
  ['caseFit', 'motherboard_form_factor', { case: { formFactors: ['itx'] } }],
  ['caseFit', 'psu_form_factor', { psu: { formFactor: 'sfx' } }],
  ['caseFit', 'psu_length', { psu: { lengthMm: 201 } }],
])('fails the %s check with %s', (check, code, overrides) => {
  expect(checkCompatibility(createParts(overrides))[check]).toMatchObject({
    isPassed: false,
    violations: [{ code }],
  });
});

test.each([
  ['power', 'psu_8pin', { psu: { pcie8pinCount: null } }],
  ['power', 'psu_16pin', { gpu: { pcie16pinCount: null } }],
  ['caseFit', 'gpu_slots', { case: { maxGpuSlots: null } }],
  ['caseFit', 'psu_length', { case: { maxPsuMm: null } }],
])('passes the %s check and lists an unknown %s as not checked', (check, code, overrides) => {
  expect(checkCompatibility(createParts(overrides))).toMatchObject({
    [check]: { isPassed: true },
    notChecked: [code, 'ram_clearance', 'bios_version'],
  });
});

test('does not list an unknown connector that the card does not use', () => {
  const parts = createParts({ gpu: { pcie16pinCount: 0 }, psu: { pcie16pinCount: null } });
  expect(checkCompatibility(parts).notChecked).not.toContain('psu_16pin');
});

test('leaves the graphics card out with integrated graphics', () => {
  expect(checkCompatibility(createParts({ gpu: null }))).toMatchObject({
    power: { drawW: 140 },
    caseFit: { isPassed: true, gpu: null },
  });
});
