import {render, screen} from '@testing-library/react-native';

import {Text} from './Text';

function getMaxFontScale(text: string) {
  render(<Text>{text}</Text>);
  return screen.getByText(text).props.maxFontSizeMultiplier;
}

it('scales body text without a limit', () => {
  expect(getMaxFontScale('Biometría hemática completa')).toBeUndefined();
});

it('scales a long word less than 200%, so that it fits a line', () => {
  expect(getMaxFontScale('Electrocardiograma')).toBeLessThan(2);
});
