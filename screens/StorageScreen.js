import { View } from 'react-native';

import StepFrame from '../components/build/StepFrame';
import StepHeading from '../components/build/StepHeading';
import StorageCard, { BIG_GAME_GB } from '../components/build/StorageCard';
import TotalFooter from '../components/build/TotalFooter';
import ScrollContent from '../components/layout/ScrollContent';
import { useCatalogue } from '../hooks/useCatalogue';
import { useDraftActions, useDraftSelector } from '../hooks/useDraft';
import { STORAGE_SIZES_TB } from '../recommender/constants';
import { estimateBuild } from '../recommender/estimateBuild';
import { selectInput } from '../store/draftSelectors';
import { layoutStyles } from '../styles/layoutStyles';

export default function StorageScreen({ navigation }) {
  const { catalogueIndex } = useCatalogue();
  const input = useDraftSelector(selectInput);
  const { changeInput } = useDraftActions();

  return (
    <StepFrame title="Storage" footer={<TotalFooter onPress={() => navigation.navigate('Case')} />}>
      <ScrollContent>
        <StepHeading
          title="How big is your library?"
          subtitle={`A big modern game takes about ${BIG_GAME_GB} GB.`}
        />
        <View role="radiogroup" aria-label="Storage size" style={layoutStyles.stack}>
          {STORAGE_SIZES_TB.map((storageTb) => (
            <StorageCard
              key={storageTb}
              sizeTb={storageTb}
              drive={estimateBuild(catalogueIndex, { ...input, storageTb })?.parts.storage}
              isSelected={input.storageTb === storageTb}
              onSelect={() => changeInput({ storageTb })}
            />
          ))}
        </View>
      </ScrollContent>
    </StepFrame>
  );
}
