import { SignInPrompt } from '@/components/account/SignInPrompt';
import { Card, Icon, ListRow, Screen, Text } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';

const OFFERS = [
  { name: 'formats', icon: 'git-network-outline' },
  { name: 'results', icon: 'podium-outline' },
  { name: 'courts', icon: 'qr-code-outline' },
  { name: 'live', icon: 'tv-outline' },
] as const;

/** The whole screen, in place of one that needs an account. */
export function GuestOffer(screen: { title: string; tab?: boolean }) {
  const { t } = useWords();
  return (
    <Screen {...screen} footer={<SignInPrompt />}>
      <Text tone="muted">{t('organizer.signIn')}</Text>
      {OFFERS.map(({ name, icon }) => (
        <Card key={name}>
          <ListRow
            leading={<Icon name={icon} size={32} tone="violet" />}
            title={t(`organizer.offer.${name}`)}
            subtitle={t(`organizer.offer.${name}Hint`)}
          />
        </Card>
      ))}
    </Screen>
  );
}
