import { render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import MarkdownText from '../../components/assistant/MarkdownText';
import Question from '../../components/assistant/Question';
import { fontFamilies, palette } from '../../styles/theme';

const findPressableNodes = () => screen.UNSAFE_root.findAll(({ props }) => Boolean(props.onPress));

test("renders emphasis in the app's bold font and text colour", () => {
  render(<MarkdownText text="About **495 W**" />);

  expect(screen.getByText('495 W')).toHaveStyle({
    fontFamily: fontFamilies.bold,
    color: palette.text,
  });
});

test.each([
  ['an inline link', '[Shop](https://example.com)', 'Shop'],
  ['a reference link', '[Shop][1]\n\n[1]: https://example.com', 'Shop'],
  ['an autolink', '<https://example.com>', 'https://example.com'],
  [
    'a link around an image',
    '[![Logo](https://example.com/a.png)Shop](https://example.com)',
    'Shop',
  ],
])('renders %s as text that cannot be pressed', (_description, text, expectedText) => {
  render(<MarkdownText text={text} />);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(findPressableNodes()).toHaveLength(0);
});

test('renders no image', () => {
  render(<MarkdownText text="Look ![Case](https://example.com/case.png)" />);

  expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(0);
});

test('renders HTML as literal text', () => {
  render(<MarkdownText text="<b>Bold</b>" />);

  expect(screen.getByText('<b>Bold</b>')).toBeOnTheScreen();
});

test("does not parse the user's text", () => {
  render(<Question message={{ id: '1', status: 'done', text: '# Is **this** [it](x)?' }} />);

  expect(screen.getByText('# Is **this** [it](x)?')).toBeOnTheScreen();
});
