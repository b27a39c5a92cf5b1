import { memo } from 'react';

import { TIER_APPEARANCE } from '../../constants/tierAppearance';
import { estimateBuild } from '../../recommender/estimateBuild';
import { isIgpuAvailable } from '../../recommender/isIgpuAvailable';
import { palette } from '../../styles/theme';
import { formatPounds, formatPriceDifference } from '../../utils/formatMoney';
import Card from '../ui/Card';
import ToggleRow from '../ui/ToggleRow';

function estimateOffAndOn(catalogueIndex, input, field) {
  return [false, true].map((value) => estimateBuild(catalogueIndex, { ...input, [field]: value }));
}

function describeStreaming(catalogueIndex, input) {
  const [off, on] = estimateOffAndOn(catalogueIndex, input, 'streaming');
  if (!off || !on || off.tier === on.tier) return 'On Twitch or YouTube. Takes 10% off framerates';
  const difference = formatPriceDifference(on.totalPence - off.totalPence);
  return `On Twitch or YouTube. Auto moves up to ${TIER_APPEARANCE[on.tier].name}, ${difference}`;
}

function describeIgpu(catalogueIndex, input) {
  const [off, on] = estimateOffAndOn(catalogueIndex, input, 'igpuMode');
  const saving = off && on ? ` Saves ${formatPounds(off.totalPence - on.totalPence)}.` : '';
  return `No graphics card.${saving} For esports games on low settings`;
}

function TargetSwitches({ catalogueIndex, input, isStreaming, isIgpuOn, onChange }) {
  return (
    <Card>
      <ToggleRow
        icon="broadcast"
        iconColor={palette.orange}
        title="I’ll be streaming"
        detail={describeStreaming(catalogueIndex, input)}
        isOn={isStreaming}
        onChange={(streaming) => onChange({ streaming })}
      />
      {isIgpuAvailable(catalogueIndex, input) && (
        <ToggleRow
          icon="piggy-bank"
          iconColor={palette.teal}
          title="Integrated graphics"
          detail={describeIgpu(catalogueIndex, input)}
          isOn={isIgpuOn}
          onChange={(igpuMode) => onChange({ igpuMode })}
        />
      )}
    </Card>
  );
}

export default memo(TargetSwitches);
