import { TIER_APPEARANCE } from '../constants/tierAppearance';
import { checkCompatibility } from '../recommender/checkCompatibility';
import { describeFailureReasons } from './describeFit';
import { formatFormFactors } from './describePart';
import { formatPounds, formatPriceDifference } from './formatMoney';

const FIT_SENTENCES = {
  cpu: ({ socket }) => `It uses socket ${socket.socket}, like your motherboard and cooler.`,
  gpu: ({ caseFit }) =>
    `It is ${caseFit.gpu.sizeMm} mm long, and your case takes ${caseFit.gpu.limitMm} mm.`,
  motherboard: ({ socket, caseFit }) =>
    `It has your processor’s ${socket.socket} socket, and its ${formatFormFactors(caseFit.formFactor)} size fits your case.`,
  ram: ({ socket }) => `It is ${socket.memoryType}, which your motherboard needs.`,
  psu: ({ power }) =>
    `Your parts draw about ${power.drawW} W. With half as much again in reserve they need ${Math.ceil(power.requiredW)} W, and this gives ${power.psuW} W.`,
  case: ({ caseFit }) =>
    `It takes your ${formatFormFactors(caseFit.formFactor)} motherboard, and your cooler with ${caseFit.cooler.spareMm} mm to spare.`,
  cooler: ({ socket, caseFit }) =>
    `It attaches to socket ${socket.socket} and is ${caseFit.cooler.sizeMm} mm tall; your case takes ${caseFit.cooler.limitMm} mm.`,
  storage: (_checks, input) => `It holds the ${input.storageTb}TB that you asked for.`,
};

function describeSelection({ code, candidateCount }, tier) {
  const tierName = TIER_APPEARANCE[tier].name;
  if (code === 'chosen_case') return 'You picked this case.';
  if (code === 'cheapest_case') return 'This case gives the lowest total.';
  if (code === 'designated_apu') return 'Its built-in graphics replace a graphics card.';
  if (candidateCount === 1) return `It is our one pick for ${tierName}.`;
  return `Of our ${candidateCount} picks for ${tierName}, it is the cheapest that works with your other parts.`;
}

/**
 * Returns the sentences that say why `part` is in `build`.
 *
 * @param {import('../recommender/explainPart').PartExplanation | null} explanation
 */
export function describePartChoice(part, build, explanation) {
  const fit = FIT_SENTENCES[part.category](checkCompatibility(build.parts), build.input);
  if (!explanation) return ['It was our pick when this build was saved.', fit];

  const { cheaperCandidates, nextByPrice } = explanation;
  return [
    describeSelection(explanation, build.tier),
    fit,
    ...cheaperCandidates.map(
      ({ part: cheaper, reasons }) =>
        `The ${cheaper.name} (${formatPounds(cheaper.pricePence)}) is cheaper but won’t work here. ${describeFailureReasons(reasons)}`,
    ),
    ...(nextByPrice
      ? [
          `The next option, the ${nextByPrice.part.name}, costs ${formatPriceDifference(nextByPrice.priceDifferencePence)}.`,
        ]
      : []),
  ];
}
