import { palette } from '../../styles/theme';
import { listExtras } from '../../utils/describeExtras';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';
import Section from '../ui/Section';
import Typography from '../ui/Typography';

export default function ExtrasSection({ build }) {
  return (
    <Section
      title="What else you’ll need"
      action={
        <Typography variant="caption" tone="secondary">
          Not in the total
        </Typography>
      }
    >
      <Card>
        {listExtras(build).map((extra) => (
          <ListRow key={extra.title} iconColor={palette.teal} {...extra} />
        ))}
      </Card>
    </Section>
  );
}
