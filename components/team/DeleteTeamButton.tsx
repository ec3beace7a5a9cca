import { attempt, confirm, IconButton } from '@/components/ui';
import type { Team } from '@/core/schemas/team';
import { useWords } from '@/lib/i18n/useWords';
import { useStores } from '@/store/StoresProvider';
import { useIsInUnfinishedMatch } from '@/store/teamHooks';

export function DeleteTeamButton({ team, onDeleted }: { team: Team; onDeleted: () => void }) {
  const { t } = useWords();
  const { teams } = useStores();
  const playing = useIsInUnfinishedMatch(team.id);

  async function remove() {
    const agreed = await confirm({
      title: t('team.deleteTitle', { name: team.name }),
      message: t('team.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed && (await attempt(t, teams.remove(team.id)))) onDeleted();
  }

  return (
    <IconButton
      icon="trash-outline"
      tone="live"
      label={t('team.delete')}
      disabledReason={playing && t('team.playing')}
      onPress={remove}
    />
  );
}
