import { Row, Text, Touchable } from '@/components/ui';
import { RADIUS, TOUCH } from '@/constants/layout';
import { getWeekdayName, WEEKDAYS } from '@/lib/i18n/editorWords';
import { useWords } from '@/lib/i18n/useWords';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { useIsTextVeryLarge } from '@/lib/theme/fontScale';
import { toggleItem } from '../listEdits';

type Props = { value: number[]; onChange: (weekdays: number[]) => void };

export function WeekdayChoice({ value, onChange }: Props) {
  const { language } = useWords();
  const styles = useStyles();
  const isTextVeryLarge = useIsTextVeryLarge();

  function renderWeekday(weekday: number) {
    const isSelected = value.includes(weekday);
    return (
      <Touchable
        key={weekday}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={getWeekdayName(language, weekday, 'long')}
        onPress={() => onChange(toggleItem(value, weekday).sort())}
        style={[
          styles.weekday,
          isTextVeryLarge && styles.wideWeekday,
          isSelected && styles.selected,
        ]}
      >
        <Text variant="label" style={isSelected && styles.selectedText}>
          {getWeekdayName(language, weekday, 'short')}
        </Text>
      </Touchable>
    );
  }

  return (
    <Row wrap style={styles.week}>
      {WEEKDAYS.map(renderWeekday)}
    </Row>
  );
}

const useStyles = createThemedStyles((palette) => ({
  // With this gap, seven touch targets fit in one row of a 390-point screen.
  week: { gap: 3 },
  weekday: {
    flexGrow: 1,
    flexBasis: TOUCH,
    maxWidth: '20%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: palette.raised,
  },
  wideWeekday: { flexBasis: '24%', maxWidth: '24%' },
  selected: { backgroundColor: palette.accentFill },
  selectedText: { color: palette.onAccent },
}));
