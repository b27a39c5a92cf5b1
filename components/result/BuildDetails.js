import { useDeferredValue } from 'react';

import ScrollContent from '../layout/ScrollContent';
import BuildHero from './BuildHero';
import CompatibilitySection from './CompatibilitySection';
import ExtrasSection from './ExtrasSection';
import FirstStartSection from './FirstStartSection';
import FramerateSection from './FramerateSection';
import PartsSection from './PartsSection';

/**
 * The body of Result for a new, saved or shared build. `notices` follow the total,
 * `tierComparison` follows the checks, and `children` come last.
 */
export default function BuildDetails({
  build,
  totalLabel = 'Estimated total',
  budgetStatus,
  notices,
  tierComparison,
  children,
  ref,
}) {
  // The sections below the first screenful render after it has painted.
  const isComplete = useDeferredValue(true, false);

  return (
    <ScrollContent ref={ref}>
      <BuildHero build={build} totalLabel={totalLabel} budgetStatus={budgetStatus} />
      {notices}
      <FramerateSection build={build} />
      {isComplete && (
        <>
          <PartsSection build={build} totalLabel={totalLabel} />
          <CompatibilitySection parts={build.parts} />
          {tierComparison}
          <ExtrasSection build={build} />
          <FirstStartSection build={build} />
          {children}
        </>
      )}
    </ScrollContent>
  );
}
