import { checkCompatibility } from '../../recommender/checkCompatibility';
import { palette } from '../../styles/theme';
import { describeUnchecked } from '../../utils/describeFit';
import { formatFormFactors } from '../../utils/describePart';
import Card from '../ui/Card';
import MeterBar from '../ui/MeterBar';
import Section from '../ui/Section';
import Typography from '../ui/Typography';
import CheckRow from './CheckRow';
import ClearanceDrawing from './ClearanceDrawing';

const POWER_COLORS = [palette.orange, palette.orange];

export default function CompatibilitySection({ parts }) {
  const { socket, power, caseFit, notChecked } = checkCompatibility(parts);
  const isCompatible = socket.isPassed && power.isPassed && caseFit.isPassed;

  return (
    <Section title={isCompatible ? 'Everything fits together' : 'Some parts don’t fit together'}>
      <Card>
        <CheckRow
          title="Socket match"
          check={socket}
          passedDetail={`Processor, motherboard and cooler all suit ${socket.socket}, and the memory is ${socket.memoryType}`}
        />
        <CheckRow
          title="Power supply"
          check={power}
          passedDetail={`Parts draw about ${power.drawW} W; the supply gives ${power.psuW} W`}
        >
          <MeterBar fraction={power.drawW / power.psuW} colors={POWER_COLORS} />
        </CheckRow>
        <CheckRow
          title="Case fit"
          check={caseFit}
          passedDetail={`The ${formatFormFactors(caseFit.formFactor)} board, ${caseFit.gpu ? 'graphics card, ' : ''}cooler and power supply all fit`}
        >
          <ClearanceDrawing gpu={caseFit.gpu} cooler={caseFit.cooler} />
        </CheckRow>
      </Card>
      <Typography variant="caption" tone="tertiary">
        {describeUnchecked(notChecked)}
      </Typography>
    </Section>
  );
}
