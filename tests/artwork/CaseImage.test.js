import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import Svg, { RadialGradient } from 'react-native-svg';

import CaseImage from '../../components/artwork/CaseImage';
import { TOWER_SPECS } from './caseSpecs';

function createCaseImage(imageUrl) {
  return <CaseImage specs={{ ...TOWER_SPECS, imageUrl }} size={100} />;
}

function renderFailedImage(imageUrl) {
  render(createCaseImage(imageUrl));
  fireEvent(screen.UNSAFE_getByType(Image), 'error');
}

test('replaces the drawing with the image at imageUrl', () => {
  render(createCaseImage('https://example.com/case.png'));

  expect(screen.UNSAFE_getByType(Image).props.source.uri).toBe('https://example.com/case.png');
  expect(screen.UNSAFE_queryByType(Svg)).toBeNull();
});

test('falls back to the drawing when the image fails to load', () => {
  renderFailedImage('https://example.com/missing.png');

  expect(screen.UNSAFE_queryByType(Svg)).not.toBeNull();
});

test('loads a new imageUrl after the previous one failed', () => {
  renderFailedImage('https://example.com/missing.png');

  screen.rerender(createCaseImage('https://example.com/case.png'));

  expect(screen.UNSAFE_queryByType(Image)).not.toBeNull();
});

test('is hidden from screen readers', () => {
  render(createCaseImage(null));

  expect(screen.root.props['aria-hidden']).toBe(true);
});

test('gives each instance its own gradient ids', () => {
  render(
    <>
      {createCaseImage(null)}
      {createCaseImage(null)}
    </>,
  );

  const ids = screen.UNSAFE_getAllByType(RadialGradient).map(({ props }) => props.id);

  expect(new Set(ids).size).toBe(ids.length);
});
