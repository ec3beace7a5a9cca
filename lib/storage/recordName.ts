import { listMatchTeams } from '@/core/match/matchStatus';
import type { RecordRef } from '@/core/schemas/sync';
import { pairingText } from '@/lib/i18n/text';
import type { OwnerRepository } from './repository';

export function getRecordName(repository: OwnerRepository, { entity, id }: RecordRef) {
  if (entity !== 'match') return repository[entity].entries.get(id)?.record.name ?? '';
  const match = repository.match.entries.get(id);
  return match ? pairingText(listMatchTeams(match)) : '';
}
