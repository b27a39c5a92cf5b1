import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { layoutStyles } from '../../styles/layoutStyles';
import { applyOpacity, palette } from '../../styles/theme';
import { describeFailure } from '../../utils/describeMessage';
import Icon from '../ui/Icon';
import TextButton from '../ui/TextButton';
import Typography from '../ui/Typography';
import { messageStyles } from './messageStyles';
import PlainText from './PlainText';

/** The user's message, as plain text, above its sending or failed state. */
export default function Question({ message, isRetryDisabled, onRetry }) {
  const { id, text, status } = message;
  return (
    <View>
      <View style={[messageStyles.questionBubble, status === 'failed' && styles.failedBubble]}>
        <PlainText text={text} />
      </View>
      {status === 'sending' && (
        <View style={[messageStyles.replyBubble, layoutStyles.row, styles.pendingReply]}>
          <ActivityIndicator aria-hidden size={16} color={palette.link} />
          <Typography tone="secondary">Thinking…</Typography>
        </View>
      )}
      {status === 'failed' && (
        <View style={styles.failure}>
          <View style={layoutStyles.tightRow}>
            <Icon name="alert-circle" size={16} color={palette.error} />
            <Typography tone="error">Not sent</Typography>
            <TextButton
              label="Retry"
              tone={isRetryDisabled ? 'tertiary' : 'link'}
              disabled={isRetryDisabled}
              onPress={() => onRetry(id)}
              style={styles.retry}
            />
          </View>
          <Typography variant="caption" tone="secondary" style={styles.cause}>
            {describeFailure(message)}
          </Typography>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failedBubble: { backgroundColor: applyOpacity(palette.buttonEnd, 0.55) },
  pendingReply: { alignSelf: 'flex-start', width: 'auto', marginTop: 12 },
  failure: { alignItems: 'flex-end', marginTop: -4 },
  retry: { justifyContent: 'flex-end' },
  cause: { maxWidth: '86%', marginTop: -8, textAlign: 'right', pointerEvents: 'none' },
});
