import { FlatList } from 'react-native';

import CaseCard from '../components/build/CaseCard';
import StepFrame from '../components/build/StepFrame';
import StepHeading from '../components/build/StepHeading';
import TotalFooter from '../components/build/TotalFooter';
import { useDraftActions, useDraftSelector } from '../hooks/useDraft';
import { selectCaseOptions, selectGames, selectInput } from '../store/draftSelectors';
import { layoutStyles } from '../styles/layoutStyles';

export default function CaseScreen({ navigation }) {
  const options = useDraftSelector(selectCaseOptions);
  const games = useDraftSelector(selectGames);
  const { caseId, resolution } = useDraftSelector(selectInput);
  const { changeInput } = useDraftActions();
  const hasFittingCase = options.some(
    ({ casePart, recommendation }) => casePart.id === caseId && recommendation.status === 'ok',
  );
  const prompt = caseId === null ? 'Pick a case to continue' : 'Pick another case';

  return (
    <StepFrame
      title="Case"
      footer={
        <TotalFooter
          label="See my PC"
          caption={hasFittingCase ? undefined : prompt}
          isDisabled={!hasFittingCase}
          onPress={() => navigation.navigate('Result')}
        />
      }
    >
      <FlatList
        data={options}
        keyExtractor={(option) => option.casePart.id}
        renderItem={({ item: option }) => (
          <CaseCard
            option={option}
            games={games}
            resolution={resolution}
            isSelected={option.casePart.id === caseId}
            onChange={changeInput}
          />
        )}
        ListHeaderComponent={
          <StepHeading
            title="Pick a case"
            subtitle="Drawn to scale and checked against your parts."
          />
        }
        initialNumToRender={5}
        maxToRenderPerBatch={2}
        contentContainerStyle={layoutStyles.screenContent}
      />
    </StepFrame>
  );
}
