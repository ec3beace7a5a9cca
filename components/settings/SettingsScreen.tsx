import Constants from 'expo-constants';
import { AccountSection } from '@/components/account/AccountSection';
import { Screen, Text } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';
import { BackupSection } from './BackupSection';
import { DisplaySection } from './DisplaySection';
import { PrivacyPolicyRow } from './PrivacyPolicyRow';
import { UnreadableNotice } from './UnreadableNotice';

export function SettingsScreen() {
  const { t } = useWords();
  return (
    <Screen tab title={t('tabs.settings')}>
      <UnreadableNotice />
      <AccountSection />
      <DisplaySection />
      <BackupSection />
      <PrivacyPolicyRow />
      <Text variant="caption" tone="muted" centred>
        {t('common.appName')} {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
