import { Text } from './Text';
import { getFullTextProps, useNameShortener, type NameTextOptions } from './useNameShortener';

type Props = NameTextOptions & { children: string };

/** A name, shortened to fit `numberOfLines` lines. Screen readers get it in full. */
export function NameText({ children: text, width, isSentence, ...props }: Props) {
  const shorten = useNameShortener({ ...props, width, isSentence });
  const shortened = shorten(text);
  return (
    <Text {...(shortened !== text && getFullTextProps(text))} {...props}>
      {shortened}
    </Text>
  );
}
