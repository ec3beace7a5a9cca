import { useState } from 'react';
import { View } from 'react-native';
import { Divider, Icon, ListRow } from '@/components/ui';
import { STAGE_MODULES } from '@/core/tournament/stages';
import { getStageTitle } from '@/lib/i18n/editorWords';
import { scoringText } from '@/lib/i18n/formatWords';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { useDraft } from '../useDraft';
import { StageSheet } from './StageSheet';

/** The stages of the selected division, collapsed until the organizer opens them. */
export function StageList() {
  const { t } = useWords();
  const { stages } = useDraft().division;
  const [isExpanded, setIsExpanded] = useState(false);
  const [editedId, setEditedId] = useState<string>();
  const editedStage = stages.find(({ id }) => id === editedId);

  return (
    <View>
      <ListRow
        aria-expanded={isExpanded}
        tone="accent"
        title={t('editor.stage.list')}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="accent" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        stages.map((stage) => (
          <View key={stage.id}>
            <Divider />
            <ListRow
              title={getStageTitle(t, stage)}
              subtitle={dotted(
                STAGE_MODULES[stage.kind].contestKind === 'match' &&
                  scoringText(t, stage.matchFormat),
                t('common.minutes', { minutes: stage.matchMinutes }),
              )}
              onPress={() => setEditedId(stage.id)}
            />
          </View>
        ))}
      {editedStage && <StageSheet stage={editedStage} onClose={() => setEditedId(undefined)} />}
    </View>
  );
}
