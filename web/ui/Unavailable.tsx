import { usePage } from '../pageContext';
import { EmptyNote } from './EmptyNote';

export function Unavailable() {
  const { t } = usePage();
  return (
    <EmptyNote
      as="h1"
      title={t('spectator.unavailable')}
      message={t('spectator.unavailableText')}
    />
  );
}
