import { useMutation } from '@tanstack/react-query';

import { listMessages } from '../services/database/messageRepository';
import { useRuntime } from './useRuntime';
import { useUserDataQuery } from './useUserDataQuery';

/** Query for the `ChatMessage` list of a saved build or the draft, oldest first. */
export function useChatMessages(buildId) {
  return useUserDataQuery(['messages', buildId], (connection, ownerId) =>
    buildId ? listMessages(connection, ownerId, buildId) : [],
  );
}

/**
 * Mutation that takes `{buildId, text, buildSummary}`. It resolves once the message is stored as
 * sending; the reply or the failure then arrives through `useChatMessages`.
 */
export function useSendMessage() {
  return useMutation({ mutationFn: useRuntime().chatService.sendMessage });
}

/** Mutation that takes `{messageId, buildSummary}` and resends a failed message. */
export function useRetryMessage() {
  return useMutation({ mutationFn: useRuntime().chatService.retryMessage });
}
