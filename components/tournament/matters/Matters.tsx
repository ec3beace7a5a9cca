import { StyleSheet } from 'react-native';
import { Notice, Row } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { listUnattachedMatches } from '@/core/tournament/view/unattachedMatches';
import { useWords } from '@/lib/i18n/useWords';
import { useScope } from '../scope';
import { DroppedEdits } from './DroppedEdits';
import { MatterChips } from './MatterChips';
import { StalePairings } from './StalePairings';
import { UnattachedChip } from './UnattachedChip';
import { useMatters } from './useMatters';

/** All that the organizer has to decide or mend, until it is resolved. */
export function Matters() {
  const { t } = useWords();
  const { tournament, view, summaries } = useScope();
  const matters = useMatters();
  const unattached = listUnattachedMatches(tournament, view, summaries);
  return (
    <>
      <DroppedEdits />
      <StalePairings />
      {matters.length + unattached.length > 0 && (
        <Notice kind="warning" message={t('dashboard.matter.title')}>
          <Row wrap style={styles.chips}>
            {unattached.length > 0 && <UnattachedChip matches={unattached} />}
            <MatterChips matters={matters} />
          </Row>
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0, marginVertical: -SPACE.xs } });
