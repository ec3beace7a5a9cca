import { router } from 'expo-router';
import { useState } from 'react';
import { QuickMatchSheet } from '@/components/setup/QuickMatchSheet';
import { Button, Row } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';

export function StartButtons() {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="primary"
        icon="flash"
        label={t('setup.quickMatch')}
        onPress={() => setOpen(true)}
      />
      <Row wrap>
        <Button
          grow
          icon="add"
          label={t('home.newMatch')}
          onPress={() => router.navigate('/match/new')}
        />
        <Button
          grow
          icon="trophy-outline"
          label={t('home.newTournament')}
          onPress={() => router.navigate('/tournament/new')}
        />
      </Row>
      <QuickMatchSheet open={open} onClose={() => setOpen(false)} />
    </>
  );
}
