import { IconButton, Row, Select, type Option } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';

type Props = {
  options: Option<string | null>[];
  value: string | null;
  onChange: (date: string | null) => void;
};

export function DatePager({ options, value, onChange }: Props) {
  const { t } = useWords();
  const index = options.findIndex((option) => option.value === value);

  function renderStepButton(step: -1 | 1) {
    const option = options[index + step];
    return (
      <IconButton
        filled
        repeatable
        icon={step < 0 ? 'chevron-back' : 'chevron-forward'}
        label={t(step < 0 ? 'dashboard.previousDate' : 'dashboard.nextDate')}
        disabledReason={!option && t('dashboard.noOtherDate')}
        onPress={() => option && onChange(option.value)}
      />
    );
  }

  return (
    <Row>
      {renderStepButton(-1)}
      <Select
        grow
        hideLabel
        label={t('preview.day')}
        options={options}
        value={value}
        onChange={onChange}
      />
      {renderStepButton(1)}
    </Row>
  );
}
