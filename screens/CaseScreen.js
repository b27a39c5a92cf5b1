import { FlatList } from 'react-native';
import { useSelector } from 'react-redux';

import CaseCard from '../components/build/CaseCard';
import CaseFooter from '../components/build/CaseFooter';
import StepFrame from '../components/build/StepFrame';
import StepHeading from '../components/build/StepHeading';
import { useDraftActions, useDraftSelector } from '../hooks/useDraft';
import { selectCaseOptions, selectGames, selectResolution } from '../store/draftSelectors';
import { layoutStyles } from '../styles/layoutStyles';

export default function CaseScreen({ navigation }) {
  const options = useDraftSelector(selectCaseOptions);
  const games = useDraftSelector(selectGames);
  const resolution = useSelector(selectResolution);
  const { changeInput } = useDraftActions();

  return (
    <StepFrame
      title="Case"
      footer={<CaseFooter onContinue={() => navigation.navigate('Result')} />}
    >
      <FlatList
        data={options}
        keyExtractor={(option) => option.casePart.id}
        renderItem={({ item: option }) => (
          <CaseCard option={option} games={games} resolution={resolution} onChange={changeInput} />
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
