import { useEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { layoutStyles } from '../../styles/layoutStyles';
import { GUTTER } from '../../styles/theme';
import Question from './Question';
import Reply from './Reply';

/** Inverted, so that it opens at the newest message and stays there when the keyboard opens. */
export default function MessageList({ messages, isRetryDisabled, onRetry }) {
  const listRef = useRef(null);
  const reversedMessages = useMemo(() => [...messages].reverse(), [messages]);
  const { id: newestId, status: newestStatus } = reversedMessages[0];

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [newestId, newestStatus]);

  function renderMessage({ item: message }) {
    if (message.role === 'assistant') return <Reply text={message.text} />;
    return <Question message={message} isRetryDisabled={isRetryDisabled} onRetry={onRetry} />;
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
