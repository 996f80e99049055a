import type { OrderLine } from '@burger/domain';
import { radius, size, space, type Tone } from '@burger/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { choiceText } from '../../../components/LineChoices';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../components/theme';
import { useI18n } from '../../../locales';

const marks = {
  remove: { tone: 'danger', icon: 'close-thick' },
  extra: { tone: 'success', icon: 'plus-thick' },
  drink: { tone: 'neutral', icon: 'cup-outline' },
} as const;

function Instruction({ text, tone, icon }: { text: string; tone: Tone; icon: IconName }): ReactNode {
  const { tones } = useTheme();
  return (
    <Row style={[styles.instruction, { backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} tone={tone} size={size.iconSmall} />
      <Text bold={tone !== 'neutral'} tone={tone} style={styles.words}>
        {text}
      </Text>
    </Row>
  );
}

/** Each choice has a row, a colour and a sign of its own, to be read at arm's length. */
export function TicketLine({ line }: { line: OrderLine }): ReactNode {
  const i18n = useI18n();
  const { name } = i18n;
  return (
    <Column gap="xs">
      <Row>
        <Text ltr variant="heading" color="green">{`${line.qty}×`}</Text>
        <Text variant="heading" style={styles.words}>
          {name(line)}
        </Text>
      </Row>

      {line.options.map((option) => (
        <Instruction
          key={option.id}
          text={option.kind === 'remove' ? choiceText(option, i18n) : name(option)}
          {...marks[option.kind]}
        />
      ))}
      {line.note ? <Instruction text={line.note} tone="warning" icon="message-alert-outline" /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  instruction: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.small },
  words: { flexShrink: 1 },
});
