import { ScrollView, StyleSheet } from 'react-native';

import { GUTTER } from '../../styles/theme';
import Chip from '../ui/Chip';
import EmptyThread from './EmptyThread';
import MessageAnnouncer from './MessageAnnouncer';
import MessageList from './MessageList';

/** One build's thread with its suggested questions. Key it by the build's id. */
export default function Conversation({
  messages,
  configuration,
  suggestions,
  isSendDisabled,
  onAsk,
  onRetry,
}) {
  const hasMessages = messages.length > 0;
  return (
    <>
      {hasMessages ? (
        <MessageList
          messages={messages}
          configuration={configuration}
          isRetryDisabled={isSendDisabled}
          onRetry={onRetry}
        />
      ) : (
        <EmptyThread suggestions={suggestions} isDisabled={isSendDisabled} onAsk={onAsk} />
      )}
      {hasMessages && !isSendDisabled && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.suggestionBar}
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.map((question) => (
            <Chip key={question} label={question} onPress={() => onAsk(question)} />
          ))}
        </ScrollView>
      )}
      <MessageAnnouncer newestMessage={messages.at(-1)} />
    </>
  );
}

const styles = StyleSheet.create({
  suggestionBar: { flexGrow: 0, flexShrink: 0 },
  suggestions: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 2 },
});
