import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../../hooks/useLayoutDensity';
import { layoutStyles } from '../../styles/layoutStyles';
import { MIN_TOUCH_SIZE, palette, radii } from '../../styles/theme';
import ScrollContent from '../layout/ScrollContent';
import Icon from '../ui/Icon';
import IconBadge from '../ui/IconBadge';
import PressableCard from '../ui/PressableCard';
import Typography from '../ui/Typography';

const MAX_SUGGESTION_COUNT = 4;

export default function EmptyThread({ suggestions, isDisabled, onAsk }) {
  const isCompact = useIsCompact();
  return (
    <ScrollContent
      tabIndex={0}
      contentContainerStyle={[layoutStyles.screenContent, styles.content]}
    >
      <View style={styles.introduction}>
        {!isCompact && <IconBadge icon="message-text" size={64} />}
        <Typography variant="figure" headingLevel={2} style={layoutStyles.centeredText}>
          Ask about this PC
        </Typography>
        <Typography tone="secondary" style={layoutStyles.centeredText}>
          The assistant knows its parts, prices and framerates. No question is too basic.
        </Typography>
      </View>
      {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((question) => (
        <PressableCard
          key={question}
          aria-label={question}
          disabled={isDisabled}
          onPress={() => onAsk(question)}
          style={[layoutStyles.row, styles.suggestion]}
        >
          <Typography
            variant="row"
            tone={isDisabled ? 'tertiary' : 'text'}
            style={layoutStyles.fill}
          >
            {question}
          </Typography>
          <Icon name="arrow-right" size={18} color={isDisabled ? palette.tertiary : palette.link} />
        </PressableCard>
      ))}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: 8 },
  introduction: { alignItems: 'center', gap: 8, marginBottom: 8, paddingHorizontal: 12 },
  suggestion: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 12, borderRadius: radii.button },
});
