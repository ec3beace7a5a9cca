import { expect, it, jest } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { NameText } from '@/components/ui/NameText';
import { TeamNamesProvider } from '@/components/ui/TeamNames';
import { FontScaleProvider } from '@/lib/theme/fontScale';

const NAME = 'Volleyball Club Friedrichshafen Juniors 1';
const TEAMS = [{ name: NAME }, { name: 'Volleyball Club Friedrichshafen Seniors' }];

function renderName(fontScale: number) {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
  render(
    <FontScaleProvider>
      <TeamNamesProvider teams={TEAMS}>
        <NameText width={240} numberOfLines={1}>
          {NAME}
        </NameText>
      </TeamNamesProvider>
    </FontScaleProvider>,
  );
}

it.each([
  [1, 'VC Friedrichshafen Juniors 1'],
  [1.35, 'VC Friedr. Juniors 1'],
  [2, 'VCF Juniors 1'],
])('fits a name to its width at a font scale of %d', (fontScale, expected) => {
  renderName(fontScale);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('gives screen readers the full name', () => {
  renderName(1);
  expect(screen.getByLabelText(NAME)).toHaveTextContent('VC Friedrichshafen Juniors 1');
});
