import { createBuildSummary } from '../../utils/createBuildSummary';
import { describeFailure, describeMessageUpdate } from '../../utils/describeMessage';
import { isSendShortcut } from '../../utils/isSendShortcut';
import { suggestQuestions } from '../../utils/suggestQuestions';
import { validateQuestion } from '../../utils/validateQuestion';
import { createBuildContent } from '../support/createBuildContent';

const build = createBuildContent();

describe('validateQuestion', () => {
  test('accepts 1,000 code points that take 2,000 UTF-16 units', () => {
    expect(validateQuestion('🎮'.repeat(1000))).toMatchObject({ length: 1000, error: null });
  });

  test('says how many characters are past the limit', () => {
    expect(validateQuestion('a'.repeat(1001)).error).toBe('That’s too long. Remove 1 character.');
  });

  test('measures white space alone as empty', () => {
    expect(validateQuestion(' \n\t\u0085 ').length).toBe(0);
  });

  test('removes NUL and lone surrogates but keeps line breaks', () => {
    expect(validateQuestion('a\0\ud83c\nb').question).toBe('a\nb');
  });
});

describe('suggestQuestions', () => {
  test('names a game only if it has a framerate', () => {
    const question = 'How will Test Arena run?';
    const predictions = [{ ...build.predictions[0], fps: 90 }];

    expect(suggestQuestions(build, [])).not.toContain(question);
    expect(suggestQuestions({ ...build, predictions }, [])).toContain(question);
  });

  test('asks about adding a graphics card, not fitting one, with integrated graphics', () => {
    const questions = suggestQuestions({ ...build, parts: { ...build.parts, gpu: null } }, []);

    expect(questions).toContain('Can I add a graphics card later?');
    expect(questions).not.toContain('Will the graphics card fit?');
  });

  test('leaves out a question that has been asked', () => {
    const [text] = suggestQuestions(build, []);

    expect(suggestQuestions(build, [{ text }])).not.toContain(text);
  });
});

describe('describeFailure', () => {
  const createdAt = '2027-01-01T12:00:00.000Z';

  test.each([
    ['timeout', 'took too long'],
    ['network_error', 'Check your connection'],
    ['assistant_refused', 'asking it another way'],
    ['assistant_unavailable', 'isn’t available'],
    ['storage_error', 'Free up some space'],
    ['unknown_code', 'couldn’t answer just now'],
  ])('explains %s', (failureCode, expectedText) => {
    expect(describeFailure({ failureCode })).toContain(expectedText);
  });

  test.each([
    [1200, 0, 'Try again in about 20 minutes.'],
    [1200, 1170, 'Try again in about 1 minute.'],
    [1200, 1200, 'You can try again now.'],
    [18_000, 0, 'Try again in about 5 hours.'],
    [null, 0, 'Try again later.'],
  ])(
    'describes a Retry-After of %s s after %s s',
    (retryAfterSeconds, elapsedSeconds, expected) => {
      const message = { failureCode: 'rate_limited', createdAt, retryAfterSeconds };
      const nowMs = Date.parse(createdAt) + elapsedSeconds * 1000;

      expect(describeFailure(message, nowMs)).toContain(expected);
    },
  );
});

test('announces a reply without its Markdown marks', () => {
  expect(describeMessageUpdate({ status: 'done', text: 'About **495 W**.' })).toBe(
    'Assistant replied: About 495 W.',
  );
});

test("leaves a saved build's name and owner out of its summary", () => {
  const summary = createBuildSummary({ ...build, name: 'Desk rig', ownerId: 'owner-1' });

  expect(JSON.stringify(summary)).not.toMatch(/Desk rig|owner-1/);
});

test('does not treat Enter on a phone as Send', () => {
  expect(isSendShortcut({ key: 'Enter' })).toBe(false);
});
