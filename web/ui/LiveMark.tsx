import { usePage } from '../pageContext';

export function LiveMark() {
  const { t } = usePage();
  return <span className="badge live">{t('common.live')}</span>;
}
