/**
 * Returns questions that fit the build, without those that its thread already holds.
 *
 * @param {import('../recommender/createBuildContent').BuildContent} build
 * @param {{text: string}[]} messages
 * @returns {string[]}
 */
export function suggestQuestions({ input, parts, games, predictions }, messages) {
  const benchmarkedGameId = predictions.find(({ fps }) => fps !== null)?.gameId;
  const benchmarkedGame = games.find(({ id }) => id === benchmarkedGameId);
  const askedQuestions = new Set(messages.map(({ text }) => text));

  return [
    benchmarkedGame && `How will ${benchmarkedGame.name} run?`,
    parts.gpu ? 'Is the power supply big enough?' : 'Can I add a graphics card later?',
    input.streaming && 'Can I stream while I play?',
    `Which ${input.resolution} monitor should I get?`,
    'Is it hard to build?',
    parts.gpu && 'Will the graphics card fit?',
    'What should I upgrade first?',
  ].filter((question) => question && !askedQuestions.has(question));
}
