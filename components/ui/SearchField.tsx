import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH } from '@/constants/layout';
import { useWords } from '@/lib/i18n/useWords';
import { useIsTextVeryLarge } from '@/lib/theme/fontScale';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function SearchField(props: Pick<TextFieldProps, 'label' | 'value' | 'onChange'>) {
  const { t } = useWords();
  const isTextVeryLarge = useIsTextVeryLarge();
  return (
    <TextField
      {...props}
      hideLabel
      role="searchbox"
      placeholder={isTextVeryLarge ? t('common.search') : props.label}
      enterKeyHint="search"
      autoCapitalize="none"
      style={styles.input}
      trailing={
        <>
          <View style={styles.glass}>
            <Icon name="search" tone="muted" />
          </View>
          {!!props.value && (
            <IconButton
              icon="close-circle"
              tone="muted"
              label={t('common.clear')}
              onPress={() => props.onChange('')}
              style={styles.clear}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingLeft: 40, paddingRight: TOUCH },
  glass: { position: 'absolute', left: SPACE.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
