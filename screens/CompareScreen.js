import { FlatList } from 'react-native';
import { useSelector } from 'react-redux';

import StepHeading from '../components/build/StepHeading';
import ScreenFrame from '../components/layout/ScreenFrame';
import TierComparisonCard from '../components/result/TierComparisonCard';
import { useCatalogue } from '../hooks/useCatalogue';
import { useDraftActions, useDraftSelector } from '../hooks/useDraft';
import { compareTiers } from '../recommender/compareTiers';
import { selectBudgetPence, selectGames, selectInput } from '../store/draftSelectors';
import { layoutStyles } from '../styles/layoutStyles';
import { describeChoices } from '../utils/describeBuild';

export default function CompareScreen({ navigation }) {
  const { catalogueIndex } = useCatalogue();
  const input = useDraftSelector(selectInput);
  const games = useDraftSelector(selectGames);
  const budgetPence = useSelector(selectBudgetPence);
  const { changeInput } = useDraftActions();
  const options = compareTiers(catalogueIndex, input);
  const current = options.find((option) => option.isCurrent).recommendation;

  function selectTier({ tier, isCurrent, recommendation }) {
    if (!isCurrent) changeInput({ tierChoice: tier });
    navigation.popTo(recommendation.status === 'ok' ? 'Result' : 'Case');
  }

  return (
    <ScreenFrame title="Compare tiers" onBack={navigation.goBack}>
      <FlatList
        data={options}
        keyExtractor={(option) => option.tier}
        renderItem={({ item: option }) => (
          <TierComparisonCard
            option={option}
            current={current}
            games={games}
            budgetPence={budgetPence}
            onSelect={() => selectTier(option)}
          />
        )}
        ListHeaderComponent={
          <StepHeading
            title="What your money buys"
            subtitle={`${describeChoices(input)}\nThe bars are marked at 60, 120 and 240 fps.`}
          />
        }
        initialNumToRender={games.length > 5 ? 1 : options.length}
        maxToRenderPerBatch={1}
        contentContainerStyle={layoutStyles.screenContent}
      />
    </ScreenFrame>
  );
}
