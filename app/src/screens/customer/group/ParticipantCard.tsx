import type { GroupOrder, Participant } from '@burger/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AmountRow } from '../../../components/AmountRow';
import { ErrorBanner } from '../../../components/Banner';
import { Card } from '../../../components/Card';

import { IconButton } from '../../../components/IconButton';
import { LineChoices } from '../../../components/LineChoices';

import { Column, Row } from '../../../components/Stack';
import { Tag } from '../../../components/StatusPill';
import { Heading, Text } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { isFrozen, useRemoveParticipant, useSetGroupLines } from '../../../queries/groups';
import { useMe } from '../../../queries/me';
import { RefundingStep } from './RefundingStep';

type Props = { group: GroupOrder; person: Participant; onLeft: () => void };

export function ParticipantCard({ group, person, onLeft }: Props): ReactNode {
  const { t } = useI18n();
  const me = useMe();
  const isOpen = group.status === 'open';
  const isHost = person.userId === group.hostId;
  const isMe = person.userId === me.id;
  return (
    <Card role="group" aria-label={person.name}>
      <Column gap="sm">
        <Row wrap>
          <Heading style={styles.name}>{person.name}</Heading>
          {isMe && <Tag label={t('groups.you')} tone="info" />}
          {isHost && <Tag label={t('groups.host')} />}
          {isOpen && person.share > 0 && (
            <Tag
              label={t(person.paid ? 'groups.paid' : 'groups.unpaid')}
              tone={person.paid ? 'success' : 'warning'}
            />
          )}
        </Row>
        <Lines group={group} person={person} editable={isOpen && isMe && !isFrozen(person)} />
        {isHost && group.deliveryFee > 0 && (
          <AmountRow label={t('common.deliveryFee')} amount={group.deliveryFee} />
        )}
        {person.share > 0 && <AmountRow label={t('groups.shareTotal')} amount={person.share} />}
        {isOpen && !isHost && (isMe || me.id === group.hostId) && (
          <RemoveButton group={group} person={person} onLeft={onLeft} />
        )}
      </Column>
    </Card>
  );
}

function Lines({
  group,
  person: { lines, problems },
  editable,
}: Omit<Props, 'onLeft'> & { editable: boolean }): ReactNode {
  const { t, name, errorText } = useI18n();
  const setLines = useSetGroupLines(group.id);
  if (lines.length === 0) return <Text color="muted">{t('groups.nothingYet')}</Text>;
  return (
    <>
      {lines.map((line, position) => {
        const problem = group.status === 'open' && problems.find(({ lineIndex }) => lineIndex === position);
        return (
          <Row key={position}>
            <Column fill>
              <Text>{t('orders.line', { qty: line.qty, name: name(line) })}</Text>
              <LineChoices line={line} />
              {problem && (
                <Text variant="label" color="error">
                  {errorText(problem.code)}
                </Text>
              )}
            </Column>
            {editable && (
              <IconButton
                icon="close"
                disabled={setLines.isPending}
                label={t('common.removeNamed', { name: name(line) })}
                onPress={() => setLines.mutate(lines.filter((other) => other !== line))}
              />
            )}
          </Row>
        );
      })}
      <ErrorBanner error={setLines.error} />
    </>
  );
}

function RemoveButton({ group, person, onLeft }: Props): ReactNode {
  const isMe = useMe().id === person.userId;
  const remove = useRemoveParticipant(group.id);
  return (
    <RefundingStep
      kind={isMe ? 'leave' : 'remove'}
      name={person.name}
      step={remove}
      onConfirm={() => remove.mutateAsync(person.id).then(() => isMe && onLeft())}
    />
  );
}

const styles = StyleSheet.create({ name: { maxWidth: '100%' } });
