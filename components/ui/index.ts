export { attempt } from './attempt';
export { Badge, LiveBadge } from './Badge';
export { Ball } from './Ball';
export { Button } from './Button';
export { Card, CARD_INSET, Divider } from './Card';
export { Chip } from './Chip';
export { ChoiceList, type Option } from './ChoiceList';
export { ChoiceSheet } from './ChoiceSheet';
export { ColourPicker } from './ColourPicker';
export { DateTimeField } from './DateTimeField';
export { DOUBLE_TAP_MS, DoubleTapGuard } from './DoubleTapGuard';
export { EmptyState } from './EmptyState';
export { Field, FieldError } from './Field';
export { FittedTitle } from './FittedTitle';
export { FormNumber, FormText } from './FormFields';
export { goBack, Header } from './Header';
export { Icon, type IconName } from './Icon';
export { IconButton } from './IconButton';
export { LabelledRow } from './LabelledRow';
export { List } from './List';
export { ListRow } from './ListRow';
export { NameText } from './NameText';
export { NotFound } from './NotFound';
export { Notice } from './Notice';
export { NumberField } from './NumberField';
export { OverlayHost } from './OverlayHost';
export { confirm, toast } from './overlays';
export { PlayerDisc } from './PlayerDisc';
export { Loading, ProgressBar } from './Progress';
export { Column, ControlRow, Row } from './Row';
export { ScoreCard } from './ScoreCard';
export { Screen } from './Screen';
export { SearchField } from './SearchField';
export { SectionTitle } from './SectionTitle';
export { Segmented } from './Segmented';
export { Select } from './Select';
export { Sheet } from './Sheet';
export { SwitchRow } from './SwitchRow';
export { MARK_INSET, TeamLine, TeamMark } from './TeamLine';
export { TeamNamesContext, TeamNamesProvider } from './TeamNames';
export { Text } from './Text';
export { TextField } from './TextField';
export { Touchable, type TouchableProps } from './Touchable';
export { useAnnouncement } from './useAnnouncement';
export { useFieldBinding, type FieldBinding } from './useFieldBinding';
export { confirmDiscard, useLeaveGuard } from './useLeaveGuard';
export {
  getFullTextProps,
  joinDistinct,
  useNameShortener,
  useSentenceFitter,
} from './useNameShortener';
