import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { PRICE_NOTE } from '../../constants/notices';
import { TIER_APPEARANCE } from '../../constants/tierAppearance';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useIsCompact, useIsStacked } from '../../hooks/useLayoutDensity';
import { layoutStyles } from '../../styles/layoutStyles';
import { applyOpacity, MAX_BAR_FONT_SCALE, palette, radii } from '../../styles/theme';
import { describeChoices, describePriceDate, hasOldPrices } from '../../utils/describeBuild';
import { formatPounds } from '../../utils/formatMoney';
import CaseImage from '../artwork/CaseImage';
import TierBadge from '../ui/TierBadge';
import Typography from '../ui/Typography';

const GRADIENT = [palette.raised, palette.raised, palette.chip];

export default function BuildHero({ build, totalLabel, budgetStatus }) {
  const { tier, totalPence, input, parts } = build;
  const { isStale } = useCatalogue();
  const isCompact = useIsCompact();
  const isStacked = useIsStacked();
  const total = formatPounds(totalPence);
  useAnnouncement(`${TIER_APPEARANCE[tier].name}. ${totalLabel} ${total}`);

  return (
    <LinearGradient
      colors={GRADIENT}
      start={{ x: 0, y: 0.6 }}
      end={{ x: 1, y: 0.4 }}
      style={styles.hero}
    >
      <View style={!isStacked && styles.row}>
        <View
          role="status"
          aria-live="polite"
          collapsable={false}
          style={[styles.summary, !isStacked && layoutStyles.fill]}
        >
          <TierBadge tier={tier} />
          <Typography
            variant="total"
            style={isCompact && styles.compactTotal}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {total}
          </Typography>
          <Typography tone="secondary">{totalLabel}</Typography>
          <Typography variant="label">{describeChoices(input)}</Typography>
          {budgetStatus}
        </View>
        <CaseImage
          specs={parts.case.specs}
          size={isCompact ? 104 : 144}
          hasGpu={parts.gpu !== null}
        />
      </View>
      <Typography variant="caption" tone="secondary">
        {PRICE_NOTE}
      </Typography>
      {(isStale || hasOldPrices(parts)) && (
        <Typography variant="caption" tone="secondary">
          {describePriceDate(parts)}
        </Typography>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    padding: 18,
    paddingRight: 12,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: applyOpacity(palette.selection, 0.35),
  },
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: 6 },
  compactTotal: { fontSize: 34 },
  summary: { gap: 3 },
});
