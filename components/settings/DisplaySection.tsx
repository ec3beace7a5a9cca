import { attempt, Field, SectionTitle, Segmented, Select } from '@/components/ui';
import { LANGUAGE_NAMES } from '@/lib/i18n/languages';
import { useWords } from '@/lib/i18n/useWords';
import {
  changeLanguage,
  changeSettings,
  LANGUAGE_CHOICES,
  THEMES,
  useSettings,
} from '@/store/useSettings';

export function DisplaySection() {
  const { t } = useWords();
  const settings = useSettings();

  return (
    <>
      <SectionTitle title={t('settings.display')} />
      <Select
        label={t('settings.language')}
        options={LANGUAGE_CHOICES.map((value) => ({
          value,
          label: value === 'system' ? t('settings.deviceLanguage') : LANGUAGE_NAMES[value],
        }))}
        value={settings.language}
        onChange={(language) => attempt(t, changeLanguage(language))}
      />
      <Field label={t('settings.theme')}>
        <Segmented
          label={t('settings.theme')}
          options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={settings.theme}
          onChange={(theme) => attempt(t, changeSettings({ theme }))}
        />
      </Field>
    </>
  );
}
