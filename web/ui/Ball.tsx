import { BALL_PATH } from '@/constants/ball';
import { usePage } from '../pageContext';

export function Ball({ label }: { label?: string }) {
  return (
    <svg className="ball" viewBox="0 0 24 24" role="img" aria-label={label} aria-hidden={!label}>
      <path d={BALL_PATH} />
    </svg>
  );
}

export function ServeMark() {
  const { t } = usePage();
  return <Ball label={t('heat.serving')} />;
}
