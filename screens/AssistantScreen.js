import { StyleSheet } from 'react-native';

import AttachedBuildCard from '../components/assistant/AttachedBuildCard';
import Composer from '../components/assistant/Composer';
import Conversation from '../components/assistant/Conversation';
import ScreenFrame from '../components/layout/ScreenFrame';
import EmptyState from '../components/ui/EmptyState';
import Notice from '../components/ui/Notice';
import Skeleton from '../components/ui/Skeleton';
import { useAttachedBuild } from '../hooks/useAttachedBuild';
import { useChatMessages, useRetryMessage, useSendMessage } from '../hooks/useChat';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useIsOnline } from '../hooks/useIsOnline';
import { useIsCompact } from '../hooks/useLayoutDensity';
import { useOwnerId } from '../hooks/useOwnerId';
import { GUTTER, palette } from '../styles/theme';
import { filterByConfiguration, getConfiguration } from '../utils/buildConfiguration';
import { createBuildSummary } from '../utils/createBuildSummary';
import { displayWriteFailure } from '../utils/displayWriteFailure';
import { suggestQuestions } from '../utils/suggestQuestions';

const WRITE_OPTIONS = { onError: displayWriteFailure };

export default function AssistantScreen({ navigation }) {
  const { options, attachment, build, hasNoBuilds, failedQuery, attachBuild } = useAttachedBuild();
  const messagesQuery = useChatMessages(attachment?.id);
  const sendMessage = useSendMessage();
  const retryMessage = useRetryMessage();
  const ownerId = useOwnerId();
  const isOnline = useIsOnline();
  const isCompact = useIsCompact();
  const isHeightLimited = useIsKeyboardVisible() && isCompact;

  const messages = messagesQuery.data;
  const isReady = Boolean(build && messages);
  const isAwaitingReply =
    sendMessage.isPending || Boolean(messages?.some(({ status }) => status === 'sending'));
  const isSendDisabled = !isOnline || !isReady || isAwaitingReply;

  function createMessage(text) {
    // Keeps a build that was attached by default from being replaced in mid-conversation.
    attachBuild(build.id);
    return { buildId: build.id, text, buildSummary: createBuildSummary(build) };
  }

  function retryQuestion(messageId) {
    retryMessage.mutate({ messageId, buildSummary: createBuildSummary(build) }, WRITE_OPTIONS);
  }

  function renderContent() {
    const unreadableQuery = messagesQuery.isError ? messagesQuery : failedQuery;
    if (unreadableQuery) {
      return (
        <EmptyState
          icon="alert-circle"
          iconColor={palette.error}
          title="We couldn’t open this chat"
          message="Kitted couldn’t read it from this device. Try again, or restart the app."
          actionLabel="Try again"
          onAction={() => unreadableQuery.refetch()}
        />
      );
    }
    if (hasNoBuilds) {
      return (
        <EmptyState
          icon="message-text"
          title="Build a PC first"
          message="Then the assistant can explain its parts, framerates and upgrades in plain English."
          actionLabel="Start building"
          onAction={() => navigation.navigate('BuildTab')}
        />
      );
    }
    if (!isReady) return <Skeleton label="Opening the chat" />;
    const configuration = getConfiguration(build);
    const suggestions = suggestQuestions(build, filterByConfiguration(messages, configuration));
    return (
      <Conversation
        key={build.id}
        messages={messages}
        configuration={configuration}
        suggestions={isHeightLimited ? [] : suggestions}
        isSendDisabled={isSendDisabled}
        onAsk={(text) => sendMessage.mutate(createMessage(text), WRITE_OPTIONS)}
        onRetry={retryQuestion}
      />
    );
  }

  return (
    <ScreenFrame
      title="Assistant"
      footer={
        <Composer
          // Unsent text must not pass from one account to the next.
          key={ownerId}
          isDisabled={!isOnline || hasNoBuilds}
          isSendDisabled={isSendDisabled}
          onSend={(text) => sendMessage.mutateAsync(createMessage(text))}
        />
      }
    >
      {attachment && !isHeightLimited && (
        <AttachedBuildCard attachment={attachment} options={options} onChange={attachBuild} />
      )}
      {renderContent()}
      {!isOnline && (
        <Notice
          tone="warning"
          icon="wifi-off"
          message="Assistant needs an internet connection"
          style={styles.offlineBanner}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  offlineBanner: { marginHorizontal: GUTTER, marginTop: 4, marginBottom: 10 },
});
