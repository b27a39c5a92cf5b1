import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { TIER_APPEARANCE } from '../../constants/tierAppearance';
import { useIsCompact, useIsStacked } from '../../hooks/useLayoutDensity';
import { layoutStyles } from '../../styles/layoutStyles';
import { radii } from '../../styles/theme';
import { describeRejection, getSyncBadge } from '../../utils/describeSync';
import { formatRelativeDay } from '../../utils/formatDate';
import { formatPounds } from '../../utils/formatMoney';
import { formatCount } from '../../utils/formatText';
import CaseImage from '../artwork/CaseImage';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import TierBadge from '../ui/TierBadge';
import Touchable from '../ui/Touchable';
import Typography from '../ui/Typography';
import UploadRow from './UploadRow';

/**
 * @param {object} props
 * @param {import('../../services/database/buildRepository').SavedBuildSummary} props.build
 * @param {boolean} props.hasAccount
 * @param {(buildId: string) => void} props.onOpen
 */
function SavedBuildCard({ build, hasAccount, onOpen }) {
  const { id, name, tier, resolution, gameCount, updatedAt, rejectionCode } = build;
  const isCompact = useIsCompact();
  const isStacked = useIsStacked();
  const total = formatPounds(build.totalPence);
  const syncBadge = getSyncBadge(build);
  const facts = [
    resolution,
    formatCount(gameCount, 'game'),
    `Updated ${formatRelativeDay(updatedAt)}`,
  ];
  const labelParts = [name, TIER_APPEARANCE[tier].name, total, ...facts, syncBadge?.label];

  return (
    <Card>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => onOpen(id)}
        style={styles.summary}
      >
        {!isStacked && (
          <CaseImage specs={build.caseSpecs} size={isCompact ? 68 : 92} hasGpu={build.hasGpu} />
        )}
        <View style={styles.text}>
          <View style={!isStacked && styles.titleRow}>
            <Typography variant="section" style={!isStacked && styles.name}>
              {name}
            </Typography>
            <Typography variant="section">{total}</Typography>
          </View>
          <View style={[layoutStyles.wrappingRow, styles.badges]}>
            <TierBadge tier={tier} />
            {syncBadge && <Badge {...syncBadge} />}
          </View>
          <Typography variant="caption" tone="tertiary">
            {facts.join(' · ')}
          </Typography>
        </View>
      </Touchable>
      {rejectionCode ? (
        <Typography variant="caption" tone="error" style={layoutStyles.cardPadding}>
          {describeRejection(rejectionCode)}
        </Typography>
      ) : null}
      {hasAccount && build.syncState === 'local' && <UploadRow build={build} />}
    </Card>
  );
}

export default memo(SavedBuildCard);

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 12,
    paddingLeft: 6,
    paddingRight: 14,
    borderRadius: radii.card,
  },
  text: { flex: 1, gap: 6, paddingLeft: 8 },
  titleRow: { flexDirection: 'row', gap: 8 },
  // On the web, text in a row is otherwise at least as wide as its longest word.
  name: { flex: 1, minWidth: 0 },
  badges: { gap: 6 },
});
