import { useEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { layoutStyles } from '../../styles/layoutStyles';
import { GUTTER } from '../../styles/theme';
import BuildChangeDivider from './BuildChangeDivider';
import Question from './Question';
import Reply from './Reply';

/** Inverted, so that it opens at the newest message and stays there when the keyboard opens. */
export default function MessageList({ messages, configuration, isRetryDisabled, onRetry }) {
  const listRef = useRef(null);
  const reversedMessages = useMemo(() => [...messages].reverse(), [messages]);
  const {
    id: newestId,
    status: newestStatus,
    configuration: newestConfiguration,
  } = reversedMessages[0];

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [newestId, newestStatus, configuration.key]);

  function renderMessage({ item: message, index }) {
    const previousMessage = reversedMessages[index + 1];
    return (
      <View>
        <BuildChangeDivider
          previous={previousMessage?.configuration}
          next={message.configuration}
        />
        {message.role === 'assistant' ? (
          <Reply text={message.text} />
        ) : (
          <Question message={message} isRetryDisabled={isRetryDisabled} onRetry={onRetry} />
        )}
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      role="region"
      aria-label="Messages, newest first"
      tabIndex={0}
      data={reversedMessages}
      renderItem={renderMessage}
      ListHeaderComponent={
        newestConfiguration.key === configuration.key ? null : (
          <BuildChangeDivider previous={newestConfiguration} next={configuration} />
        )
      }
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      style={layoutStyles.fill}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The end of an inverted list is the top of the screen.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
});
