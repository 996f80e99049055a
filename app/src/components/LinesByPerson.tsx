import { linesByPerson, type OrderLine } from '@burger/domain';
import { radius, space } from '@burger/theme';
import { Fragment, type ReactNode } from 'react';
import { useI18n } from '../locales';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Heading } from './Text';
import { makeStyles } from './theme';

type Props = { lines: OrderLine[]; children: (line: OrderLine) => ReactNode };

/** An order's lines, which in a group's order stand under the name of the person they are for. */
export function LinesByPerson({ lines, children }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useI18n();
  return linesByPerson(lines).map(({ participantId, name, lines: own }) => {
    const rows = own.map((line) => <Fragment key={line.id}>{children(line)}</Fragment>);
    if (!participantId) return rows;
    const title = name ?? t('common.roles.customer');
    return (
      <Column key={participantId} gap="sm" role="group" aria-label={title}>
        <Row style={styles.person}>
          <Icon name="account-outline" />
          <Heading aria-level={4} variant="body" bold style={styles.name}>
            {title}
          </Heading>
        </Row>
        {rows}
      </Column>
    );
  });
}

const useStyles = makeStyles(({ colors }) => ({
  person: { padding: space.sm, borderRadius: radius.small, backgroundColor: colors.tint },
  name: { flex: 1, minWidth: 0 },
}));
