import { View } from 'react-native';

import { layoutStyles } from '../../styles/layoutStyles';
import { palette } from '../../styles/theme';
import { describeFailureReasons } from '../../utils/describeFit';
import Icon from '../ui/Icon';
import Typography from '../ui/Typography';

/** One compatibility check, with `children` as its drawing. */
export default function CheckRow({ title, check, passedDetail, children }) {
  const { isPassed, violations } = check;
  return (
    <View style={[layoutStyles.cardPadding, layoutStyles.stack]}>
      <View style={layoutStyles.row}>
        <View accessible role="img" aria-label={`${title}: ${isPassed ? 'passed' : 'failed'}`}>
          <Icon
            name={isPassed ? 'check-circle' : 'close-circle'}
            size={26}
            color={isPassed ? palette.success : palette.error}
          />
        </View>
        <View style={layoutStyles.fill}>
          <Typography variant="row">{title}</Typography>
          <Typography variant="caption" tone="secondary">
            {isPassed ? passedDetail : describeFailureReasons(violations)}
          </Typography>
        </View>
      </View>
      {children}
    </View>
  );
}
