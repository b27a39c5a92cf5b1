import { View } from 'react-native';

import Typography from '../ui/Typography';

export default function StepHeading({ title, subtitle }) {
  return (
    <View>
      <Typography variant="title" headingLevel={2}>
        {title}
      </Typography>
      <Typography tone="secondary">{subtitle}</Typography>
    </View>
  );
}
