import { useLocales } from 'expo-localization';
import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { PALETTES } from '@/constants/colours';
import { FALLBACK_WORDS, loadLanguage, useLoadedLanguages } from '@/lib/i18n/loadLanguage';
import { WordsContext } from '@/lib/i18n/useWords';
import { FontScaleProvider } from '@/lib/theme/fontScale';
import { PaletteContext } from '@/lib/theme/usePalette';
import { resolveLanguage, useSettings } from '@/store/useSettings';

/** Provides the language, theme and text size, and applies the theme to the system UI. */
export function Preferences({ children }: { children: ReactNode }) {
  const { theme, language: chosen } = useSettings();
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? deviceScheme : theme;
  const language = resolveLanguage(chosen, useLocales());
  const words = useLoadedLanguages((loaded) => loaded[language] ?? FALLBACK_WORDS);
  const palette = PALETTES[scheme];
  const { background, card, text, accent, line, live } = palette;
  const colors = { background, card, text, primary: accent, border: line, notification: live };

  useEffect(() => {
    loadLanguage(language).catch(console.warn);
  }, [language]);

  useEffect(() => {
    void setBackgroundColorAsync(background);
    if (Platform.OS === 'web') {
      document.documentElement.lang = words.language;
      document.documentElement.style.colorScheme = scheme;
    } else {
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
    }
  }, [background, words.language, scheme, theme]);

  return (
    <WordsContext value={words}>
      <PaletteContext value={palette}>
        <ThemeProvider value={{ ...DefaultTheme, dark: scheme === 'dark', colors }}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <FontScaleProvider>{children}</FontScaleProvider>
        </ThemeProvider>
      </PaletteContext>
    </WordsContext>
  );
}
