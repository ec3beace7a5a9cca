import { useState } from 'react';
import { matchesSearch } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { ChoiceList, type ChoiceProps } from './ChoiceList';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';

const SEARCH_FROM = 13;
const MOST_SHOWN = 60;

type Props<Value> = ChoiceProps<Value> & { onClose: () => void };

/** Open while it is mounted; a choice closes it. A long list can be searched. */
export function ChoiceSheet<Value>({ label, options, value, onChange, onClose }: Props<Value>) {
  const { t } = useWords();
  const [query, setQuery] = useState('');
  const searchable = options.length >= SEARCH_FROM;
  const found = options.filter((option) => matchesSearch(query, option.label, option.hint ?? ''));
  return (
    <Sheet open onClose={onClose} title={label} tall={searchable}>
      {searchable && <SearchField label={t('common.search')} value={query} onChange={setQuery} />}
      <ChoiceList
        label={label}
        options={found.slice(0, MOST_SHOWN)}
        value={value}
        onChange={(chosen) => {
          onClose();
          onChange(chosen);
        }}
      />
      {(found.length === 0 || found.length > MOST_SHOWN) && (
        <Text tone="muted" centred>
          {t(found.length ? 'common.searchForMore' : 'common.nothingFound')}
        </Text>
      )}
    </Sheet>
  );
}
