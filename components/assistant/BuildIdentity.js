import { View } from 'react-native';

import { TIER_APPEARANCE } from '../../constants/tierAppearance';
import { useIsStacked } from '../../hooks/useLayoutDensity';
import { layoutStyles } from '../../styles/layoutStyles';
import { MAX_BAR_FONT_SCALE } from '../../styles/theme';
import { formatPounds } from '../../utils/formatMoney';
import CaseImage from '../artwork/CaseImage';
import Typography from '../ui/Typography';

/** The picture, name and key facts of a `SavedBuildSummary`, as the children of a row. */
export default function BuildIdentity({ summary }) {
  const { name, tier, resolution, totalPence, caseSpecs, hasGpu } = summary;
  const isStacked = useIsStacked();
  return (
    <>
      {!isStacked && <CaseImage specs={caseSpecs} hasGpu={hasGpu} size={48} />}
      <View style={layoutStyles.fill}>
        <Typography variant="row" numberOfLines={2} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {name}
        </Typography>
        <Typography variant="caption" tone="tertiary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {`${TIER_APPEARANCE[tier].name} · ${resolution} · ${formatPounds(totalPence)}`}
        </Typography>
      </View>
    </>
  );
}
