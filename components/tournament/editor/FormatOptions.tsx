import { SwitchRow } from '@/components/ui';
import type { Division } from '@/core/schemas/tournament';
import {
  listFormatSwitches,
  type FormatEdit,
  type FormatSwitch,
} from '@/core/tournament/draft/formats';
import { listTeams } from '@/core/tournament/record';
import { getFittedOptions, getOptionChoices } from '@/core/tournament/templates/options';
import { getCardText } from '@/lib/i18n/editorWords';
import { useWords } from '@/lib/i18n/useWords';
import { NumberChoice } from './NumberChoice';
import { useDraft } from './useDraft';
import { useTrialCards } from './useTrialCards';

const NUMBER_OPTIONS = [
  'swissRounds',
  'heatTarget',
  'groupCount',
  'advancePerGroup',
  'legs',
] as const;

/** Above this many teams the switches have no hints, since each hint plans a timetable. */
const MAX_TEAMS_FOR_HINTS = 64;

/** The chosen format's options, as far as the number of teams allows them. */
export function FormatOptions() {
  const { t, language } = useWords();
  const { draft, division, applyEdits } = useDraft();
  const choices = getOptionChoices(division);
  const fitted = getFittedOptions(division);
  const switches = listFormatSwitches(division);
  const hints: Partial<Record<(typeof NUMBER_OPTIONS)[number], string>> = {
    swissRounds: t('tournament.swissLimit'),
    legs: draft.season ? t('editor.season.legsHint') : undefined,
  };
  const createEdit = (options: Division['options']): FormatEdit => ({
    type: 'setFormat',
    divisionId: division.id,
    options,
  });
  const showsHints = listTeams(draft).length <= MAX_TEAMS_FOR_HINTS;
  const getToggledCard = useTrialCards(
    (showsHints ? switches : []).map(({ name, toggledOptions }) => ({
      key: name,
      draft,
      edit: createEdit(toggledOptions),
    })),
  );

  /** What a tap on the switch would give. */
  function getSwitchHint({ name, isOn }: FormatSwitch) {
    const card = getToggledCard(name);
    const figures = card ? getCardText(t, language, draft, card) : '–';
    return t(isOn ? 'editor.card.without' : 'editor.card.with', { figures });
  }

  return (
    <>
      {NUMBER_OPTIONS.map(
        (name) =>
          choices[name] && (
            <NumberChoice
              key={name}
              label={t(`tournament.option.${name}`)}
              hint={hints[name]}
              bounds={choices[name]}
              value={fitted[name]}
              onChange={(value) => applyEdits(createEdit({ [name]: value }))}
            />
          ),
      )}
      {switches.map((formatSwitch) => (
        <SwitchRow
          key={formatSwitch.name}
          label={t(`tournament.option.${formatSwitch.name}`)}
          hint={showsHints ? getSwitchHint(formatSwitch) : undefined}
          value={formatSwitch.isOn}
          onChange={() => applyEdits(createEdit(formatSwitch.toggledOptions))}
        />
      ))}
    </>
  );
}
