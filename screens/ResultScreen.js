import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';

import ReplaceDraftButton from '../components/build/ReplaceDraftButton';
import ScreenFrame from '../components/layout/ScreenFrame';
import AdviceNotice from '../components/result/AdviceNotice';
import BudgetStatus from '../components/result/BudgetStatus';
import BuildDetails from '../components/result/BuildDetails';
import EditingNotice from '../components/result/EditingNotice';
import GpuSwapNotice from '../components/result/GpuSwapNotice';
import NeighbouringTiersSection from '../components/result/NeighbouringTiersSection';
import ResultActions from '../components/result/ResultActions';
import ShareButton from '../components/result/ShareButton';
import EmptyState from '../components/ui/EmptyState';
import { useCatalogue } from '../hooks/useCatalogue';
import { useDraftActions, useDraftSelector } from '../hooks/useDraft';
import { selectDraft, selectDraftBuild, selectRecommendation } from '../store/draftSelectors';
import { palette } from '../styles/theme';
import { describeFailureReasons } from '../utils/describeFit';

export default function ResultScreen({ navigation }) {
  const { catalogueIndex } = useCatalogue();
  const { budgetPence, editOrigin, input } = useSelector(selectDraft);
  const { gpuSwap, failureReasons } = useDraftSelector(selectRecommendation);
  const build = useDraftSelector(selectDraftBuild);
  const { changeInput } = useDraftActions();
  const detailsRef = useRef(null);
  const changeCase = () => navigation.popTo('Case');

  // A new tier or another draft is a different PC, so show it from its total.
  useEffect(() => {
    detailsRef.current?.scrollTo({ y: 0, animated: false });
  }, [input]);

  if (!build) {
    const casePart = catalogueIndex.partsById.get(input.caseId);
    const subject = casePart ? `The ${casePart.name} won’t work for this build. ` : '';
    return (
      <ScreenFrame title="Your PC" onBack={navigation.goBack}>
        <EmptyState
          icon="desktop-tower"
          iconColor={palette.warning}
          title="Pick another case"
          message={subject + describeFailureReasons(failureReasons)}
          actionLabel="See cases"
          onAction={changeCase}
        />
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame
      title="Your PC"
      onBack={navigation.goBack}
      accessory={<ShareButton build={build} />}
      footer={<ResultActions build={build} />}
    >
      <BuildDetails
        ref={detailsRef}
        build={build}
        budgetStatus={<BudgetStatus totalPence={build.totalPence} budgetPence={budgetPence} />}
        notices={
          <>
            {editOrigin && <EditingNotice name={editOrigin.name} />}
            {gpuSwap && (
              <GpuSwapNotice
                gpuSwap={gpuSwap}
                selectedGpu={build.parts.gpu}
                onChangeCase={changeCase}
              />
            )}
            <AdviceNotice
              catalogueIndex={catalogueIndex}
              build={build}
              budgetPence={budgetPence}
              onChange={changeInput}
            />
          </>
        }
        tierComparison={
          <NeighbouringTiersSection
            catalogueIndex={catalogueIndex}
            build={build}
            onCompare={() => navigation.navigate('Compare')}
          />
        }
      >
        <ReplaceDraftButton
          variant="secondary"
          icon="restart"
          label="Start a new build"
          replacement={{}}
        />
      </BuildDetails>
    </ScreenFrame>
  );
}
