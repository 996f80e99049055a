import { size, space } from '@burger/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useI18n } from '../locales';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Heading, Text } from './Text';

export type HeaderProps = {
  title?: string;
  subtitle?: string;
  /** Icon buttons or a small pill at the end of the header. */
  actions?: ReactNode;
};

/** A tab has a large title; a screen opened above the tabs has a back arrow. */
export function ScreenHeader({ title, subtitle, actions }: HeaderProps): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const stacked = navigation.getState()?.type === 'stack';
  return (
    <Row gap="xs" style={[styles.header, stacked && styles.stacked]}>
      {stacked && <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />}
      <Column fill>
        <Heading aria-level={1} variant={stacked ? 'heading' : 'title'} numberOfLines={3}>
          {title}
        </Heading>
        {subtitle ? (
          <Text variant="label" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: size.header, paddingHorizontal: space.page, paddingVertical: space.xs },
  stacked: { paddingStart: space.xs },
});
