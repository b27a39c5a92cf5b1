import { View } from 'react-native';

import { useIsStacked } from '../../hooks/useLayoutDensity';
import { layoutStyles } from '../../styles/layoutStyles';
import { MAX_BAR_FONT_SCALE } from '../../styles/theme';
import { describeConfiguration } from '../../utils/buildConfiguration';
import CaseImage from '../artwork/CaseImage';
import Typography from '../ui/Typography';

/** The picture, name and key facts of a `SavedBuildSummary`, as the children of a row. */
export default function BuildIdentity({ summary }) {
  const { name, caseSpecs, hasGpu } = summary;
  const isStacked = useIsStacked();
  return (
    <>
      {!isStacked && <CaseImage specs={caseSpecs} hasGpu={hasGpu} size={48} />}
      <View style={layoutStyles.fill}>
        <Typography variant="row" numberOfLines={2} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {name}
        </Typography>
        <Typography variant="caption" tone="tertiary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {describeConfiguration(summary)}
        </Typography>
      </View>
    </>
  );
}
