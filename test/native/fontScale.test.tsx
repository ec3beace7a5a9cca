import { afterEach, expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { MAX_FONT_SCALE, TYPE } from '@/constants/type';
import { FontScaleLimit, FontScaleProvider } from '@/lib/theme/fontScale';

const SYSTEM_FONT_SCALE = 3;

function renderTextProps(element: ReactElement) {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(SYSTEM_FONT_SCALE);
  render(element, { wrapper: FontScaleProvider });
  return screen.getByText('Serve').props;
}

afterEach(() => void jest.restoreAllMocks());

test('a phone scales the font size itself', () => {
  const { style } = renderTextProps(<Text>Serve</Text>);
  expect(StyleSheet.flatten(style).fontSize).toBe(TYPE.body.fontSize);
});

test('text grows up to MAX_FONT_SCALE', () => {
  expect(renderTextProps(<Text>Serve</Text>).maxFontSizeMultiplier).toBe(MAX_FONT_SCALE);
});

test('the nearest FontScaleLimit replaces an outer one', () => {
  const props = renderTextProps(
    <FontScaleLimit max={1.3}>
      <FontScaleLimit max={1.8}>
        <Text>Serve</Text>
      </FontScaleLimit>
    </FontScaleLimit>,
  );
  expect(props.maxFontSizeMultiplier).toBe(1.8);
});
