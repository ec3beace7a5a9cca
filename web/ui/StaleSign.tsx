import { usePage } from '../pageContext';

export function StaleSign({ stale }: { stale: boolean }) {
  const { t } = usePage();
  return (
    <p className="stale" role="status">
      {stale && t('spectator.stale')}
    </p>
  );
}
