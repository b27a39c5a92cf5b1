import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useIsCompact, useIsStacked } from '../../hooks/useLayoutDensity';
import { selectIsCaseSelected } from '../../store/draftSelectors';
import { layoutStyles } from '../../styles/layoutStyles';
import { palette } from '../../styles/theme';
import { describeFailureReason, describeGpuSwap } from '../../utils/describeFit';
import { describeCaseSize } from '../../utils/describePart';
import { formatPounds } from '../../utils/formatMoney';
import CaseImage from '../artwork/CaseImage';
import Badge from '../ui/Badge';
import Icon from '../ui/Icon';
import PressableCard from '../ui/PressableCard';
import Typography from '../ui/Typography';
import CaseAlternative from './CaseAlternative';

function getNotes({ status, failureReasons, gpuSwap, parts }) {
  if (status !== 'ok') return failureReasons.map(describeFailureReason);
  return gpuSwap ? [describeGpuSwap(gpuSwap, parts.gpu)] : [];
}

function getBadge({ status, gpuSwap }) {
  if (status !== 'ok')
    return { label: 'Doesn’t fit', icon: 'close-circle', color: palette.secondary };
  if (gpuSwap) return { label: 'Fits with a swap', icon: 'check-circle', color: palette.warning };
  return { label: 'Fits', icon: 'check-circle', color: palette.success };
}

/** @param {{option: import('../../recommender/getCaseOptions').CaseOption}} props */
function CaseCard({ option, games, resolution, onChange }) {
  const { casePart, recommendation, alternative } = option;
  const isSelected = useSelector((state) => selectIsCaseSelected(state, casePart.id));
  const isCompact = useIsCompact();
  const isStacked = useIsStacked();
  const isFitting = recommendation.status === 'ok';
  const notes = getNotes(recommendation);
  const size = describeCaseSize(casePart.specs);
  const price = formatPounds(casePart.pricePence);
  const badge = getBadge(recommendation);
  // A case can change other parts too, so its own price does not tell what it adds.
  const summary = isFitting
    ? `PC total ${formatPounds(recommendation.totalPence)}`
    : 'Even with this tier’s smallest parts:';

  return (
    <View>
      <PressableCard
        aria-label={[casePart.name, size, price, badge.label, summary, ...notes].join(', ')}
        isSelected={isSelected && isFitting}
        disabled={!isFitting}
        onPress={() => onChange({ caseId: casePart.id })}
        style={[styles.card, alternative && styles.openCard]}
      >
        <View style={!isStacked && layoutStyles.row}>
          <CaseImage
            specs={casePart.specs}
            size={isCompact ? 88 : 112}
            hasGpu={recommendation.parts?.gpu !== null}
            isDimmed={!isFitting}
            isToScale
          />
          <View style={[styles.details, !isStacked && layoutStyles.fill]}>
            <Typography variant="row" tone={isFitting ? 'text' : 'tertiary'}>
              {casePart.name}
            </Typography>
            <Typography variant="caption" tone={isFitting ? 'secondary' : 'tertiary'}>
              {size}
            </Typography>
            <View style={layoutStyles.spreadRow}>
              <Typography variant="section" tone={isFitting ? 'text' : 'tertiary'}>
                {price}
              </Typography>
              <View>
                <Badge {...badge} />
              </View>
            </View>
            <Typography variant="caption" tone="secondary">
              {summary}
            </Typography>
          </View>
        </View>
        {notes.map((note) => (
          <View key={note} style={styles.note}>
            <Icon
              name={isFitting ? 'swap-horizontal' : 'alert'}
              size={16}
              color={palette.warning}
            />
            <Typography variant="caption" tone="warning" style={layoutStyles.fill}>
              {note}
            </Typography>
          </View>
        ))}
      </PressableCard>
      {alternative && (
        <CaseAlternative
          alternative={alternative}
          games={games}
          resolution={resolution}
          onSelect={() => onChange({ caseId: casePart.id, tierChoice: alternative.tier })}
        />
      )}
    </View>
  );
}

export default memo(CaseCard);

const styles = StyleSheet.create({
  card: { padding: 10, paddingRight: 14, gap: 4 },
  openCard: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  details: { gap: 4 },
  note: { flexDirection: 'row', gap: 6, paddingLeft: 4 },
});
