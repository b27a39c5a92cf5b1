import { useDraftSelector } from '../../hooks/useDraft';
import { selectEstimate, selectInput } from '../../store/draftSelectors';
import TotalFooter from './TotalFooter';

export default function CaseFooter({ onContinue }) {
  const { caseId } = useDraftSelector(selectInput);
  // The estimate uses another case when none is chosen or the chosen one does not fit.
  const hasFittingCase = useDraftSelector(selectEstimate)?.partIds.case === caseId;
  const prompt = caseId === null ? 'Pick a case to continue' : 'Pick another case';

  return (
    <TotalFooter
      label="See my PC"
      caption={hasFittingCase ? undefined : prompt}
      isDisabled={!hasFittingCase}
      onPress={onContinue}
    />
  );
}
