/** How each part category is named, drawn and explained to someone new to PCs. */
export const CATEGORY_APPEARANCE = {
  cpu: {
    name: 'Processor (CPU)',
    icon: 'cpu-64-bit',
    purpose: 'The processor runs each game’s logic and physics, and everything else on your PC.',
  },
  gpu: {
    name: 'Graphics card (GPU)',
    icon: 'expansion-card',
    purpose: 'The graphics card draws every frame, so it matters most to how smoothly games run.',
  },
  motherboard: {
    name: 'Motherboard',
    icon: 'developer-board',
    purpose: 'The motherboard is the circuit board that every other part plugs into.',
  },
  ram: {
    name: 'Memory (RAM)',
    icon: 'memory',
    purpose: 'Memory holds what your open games and apps are using right now.',
  },
  psu: {
    name: 'Power supply',
    icon: 'power-plug',
    purpose: 'The power supply turns mains electricity into steady power for every part.',
  },
  case: {
    name: 'Case',
    icon: 'desktop-tower',
    purpose: 'The case holds and protects the parts, and guides cool air across them.',
  },
  cooler: {
    name: 'Cooler',
    icon: 'fan',
    purpose: 'The cooler sits on the processor and carries its heat away so it can keep its speed.',
  },
  storage: {
    name: 'Storage',
    icon: 'harddisk',
    purpose: 'The storage drive keeps Windows, your games and your files when the PC is off.',
  },
};

export const NO_GRAPHICS_CARD = 'None (integrated graphics)';
export const NO_LONGER_LISTED = 'No longer listed';
