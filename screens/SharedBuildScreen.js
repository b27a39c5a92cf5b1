import ReplaceDraftButton from '../components/build/ReplaceDraftButton';
import ActionBar from '../components/layout/ActionBar';
import ScreenFrame from '../components/layout/ScreenFrame';
import BuildDetails from '../components/result/BuildDetails';
import EmptyState from '../components/ui/EmptyState';
import Notice from '../components/ui/Notice';
import { useCatalogue } from '../hooks/useCatalogue';
import { layoutStyles } from '../styles/layoutStyles';
import { palette } from '../styles/theme';
import { openSharedBuild } from '../utils/openSharedBuild';

/** Shows a link's build without touching the draft, until the user makes it theirs. */
export default function SharedBuildScreen({ navigation, route }) {
  const { catalogueIndex } = useCatalogue();
  const { build, warnings, failure } = openSharedBuild(catalogueIndex, route.params);

  return (
    <ScreenFrame
      title="Shared build"
      onBack={navigation.goBack}
      footer={
        build && (
          <ActionBar>
            <ReplaceDraftButton
              label="Make it mine"
              trailingIcon="arrow-right"
              replacement={build}
              style={layoutStyles.fill}
            />
          </ActionBar>
        )
      }
    >
      {build ? (
        <BuildDetails
          build={build}
          notices={warnings.map((warning) => (
            <Notice key={warning} tone="warning" message={warning} />
          ))}
        />
      ) : (
        <EmptyState
          icon="link-variant-off"
          iconColor={palette.warning}
          {...failure}
          actionLabel="Build your own"
          onAction={() => navigation.popTo('Games')}
        />
      )}
    </ScreenFrame>
  );
}
