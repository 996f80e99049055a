import { radius, size, space } from '@burger/theme';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Photo } from '../../../components/Photo';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useI18n } from '../../../locales';

type Props = PropsWithChildren<{
  title: string;
  detail: string;
  /** Left out for records that have no photos. */
  photoKey?: string | null;
  /** Shown under the row. */
  tag?: ReactNode;
  onEdit?: () => void;
}>;

/** A row that opens its record's editor, with its quick controls as children. */
export function RecordRow({ title, detail, photoKey, tag, onEdit, children }: Props): ReactNode {
  const { t } = useI18n();
  const summary = (
    <>
      {photoKey !== undefined && <Photo photoKey={photoKey} size={size.thumbnail} />}
      <Column fill>
        <Text bold>{title}</Text>
        <Row>
          <Text variant="label" color="muted" style={styles.detail}>
            {detail}
          </Text>
          {onEdit && <Icon name="pencil-outline" color="muted" size={size.iconSmall} />}
        </Row>
      </Column>
    </>
  );
  return (
    <Card style={styles.card}>
      <Row wrap gap="xs" style={styles.line}>
        {onEdit ? (
          <Touchable
            aria-label={t('editor.editNamed', { name: title })}
            accessibilityHint={detail}
            onPress={onEdit}
            style={styles.summary}
          >
            {summary}
          </Touchable>
        ) : (
          <View style={styles.summary}>{summary}</View>
        )}
        {children}
      </Row>
      {tag}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm },
  line: { justifyContent: 'flex-end' },
  summary: {
    flex: 1,
    // Where there is less room than this, the controls move to a line of their own.
    minWidth: size.sidebar - space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.target,
    borderRadius: radius.photo,
  },
  detail: { flexShrink: 1 },
});
