import { randomUUID } from 'expo-crypto';

import { filterByConfiguration, getConfiguration } from '../../utils/buildConfiguration';
import { truncateText } from '../../utils/formatText';
import { getErrorCode } from '../api/ApiError';
import { fetchAssistantReply } from '../api/assistantApi';
import { getCurrentOwnerId } from '../database/accountRepository';
import { findVisibleRow } from '../database/buildRepository';
import {
  appendMessage,
  getMessage,
  listMessages,
  markMessageDone,
  markMessageFailed,
} from '../database/messageRepository';

const MAX_HISTORY_MESSAGE_COUNT = 10;
const MAX_HISTORY_TEXT_LENGTH = 1_000;

/**
 * Appends `question` as sending, and returns the messages to send with it. Messages about another
 * PC are left out, because the model would take them to be about `buildSummary`.
 */
async function queueQuestion(connection, question, buildSummary) {
  const configuration = getConfiguration(buildSummary);
  await appendMessage(connection, { ...question, configuration, status: 'sending' });
  const currentOwnerId = await getCurrentOwnerId(connection);
  const thread = await listMessages(connection, currentOwnerId, question.buildId);
  return filterByConfiguration(thread, configuration)
    .filter(({ id, status }) => status === 'done' || id === question.id)
    .slice(-MAX_HISTORY_MESSAGE_COUNT)
    .map(({ role, text }) => ({ role, text: truncateText(text, MAX_HISTORY_TEXT_LENGTH) }));
}

/**
 * Sends questions to the assistant. `sendMessage` and `retryMessage` resolve once the question is
 * stored; the reply or the failure is written to the thread later.
 */
export function createChatService({ database, api, sessionManager, getTimeMs, onChange }) {
  const createIdentity = () => ({
    id: randomUUID(),
    createdAt: new Date(getTimeMs()).toISOString(),
  });

  async function fetchReply(body) {
    const session = sessionManager.getSession();
    try {
      return await fetchAssistantReply(api, session?.accessToken, body);
    } catch (error) {
      if (error.status !== 401 || !session?.accessToken) throw error;
      // Guests may ask too, so an ended session need not fail the question.
      await sessionManager.handleUnauthorized(session, error);
      return fetchAssistantReply(api, null, body);
    }
  }

  async function storeReply(connection, questionId, text) {
    // The thread may have been moved or deleted during the request.
    const question = await getMessage(connection, questionId);
    if (!question) return;

    await markMessageDone(connection, questionId);
    const reply = { ...createIdentity(), role: 'assistant', text, status: 'done' };
    await appendMessage(connection, { ...question, ...reply });
  }

  async function deliverQuestion(questionId, body) {
    try {
      const text = await fetchReply(body);
      await database.write((connection) => storeReply(connection, questionId, text));
    } catch (error) {
      const failure = {
        failureCode: getErrorCode(error),
        retryAfterSeconds: error.retryAfterSeconds ?? null,
      };
      // If this write fails too, the next launch marks the message as interrupted.
      await database
        .write((connection) => markMessageFailed(connection, questionId, failure))
        .catch((writeError) => console.warn('The message status was not stored', writeError));
    }
    await onChange();
  }

  return {
    async sendMessage({ buildId, text, buildSummary }) {
      const question = { ...createIdentity(), buildId, role: 'user', text };
      const messages = await database.write(async (connection) => {
        const currentOwnerId = await getCurrentOwnerId(connection);
        const buildRow = await findVisibleRow(connection, currentOwnerId, buildId);
        const ownerId = buildRow?.ownerId ?? currentOwnerId;
        return queueQuestion(connection, { ...question, ownerId }, buildSummary);
      });
      deliverQuestion(question.id, { buildSummary, messages });
      await onChange();
    },

    /** Moves a failed question to the end of its thread, so that the reply follows it. */
    async retryMessage({ messageId, buildSummary }) {
      const messages = await database.write(async (connection) => {
        const question = await getMessage(connection, messageId);
        if (question?.status !== 'failed') return null;
        // `retryAfterSeconds` counts from `createdAt`, so it must be the latest attempt's time.
        const attempt = { ...question, ...createIdentity(), id: messageId };
        return queueQuestion(connection, attempt, buildSummary);
      });
      if (!messages) return;
      deliverQuestion(messageId, { buildSummary, messages });
      await onChange();
    },
  };
}
