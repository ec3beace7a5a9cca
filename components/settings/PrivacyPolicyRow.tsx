import { openBrowserAsync } from 'expo-web-browser';
import { Card, Icon, ListRow } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';

export function PrivacyPolicyRow() {
  const { t } = useWords();
  const url = process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL;
  if (!url) return null;
  return (
    <Card>
      <ListRow
        role="link"
        icon="shield-checkmark-outline"
        title={t('settings.privacyPolicy')}
        trailing={<Icon name="open-outline" size={18} tone="muted" />}
        onPress={() => openBrowserAsync(url)}
      />
    </Card>
  );
}
