import { space } from '@burger/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useI18n } from '../locales';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

type Props = TextFieldProps & { value: string; onChangeText: (text: string) => void };

export function SearchField(props: Props): ReactNode {
  const { t } = useI18n();
  const clear = (
    <IconButton
      icon="close"
      color="muted"
      label={t('common.clearSearch')}
      onPress={() => props.onChangeText('')}
      style={styles.clear}
    />
  );
  return (
    <TextField
      hideLabel
      tinted
      icon="magnify"
      role="searchbox"
      placeholder={props.label}
      enterKeyHint="search"
      autoCorrect={false}
      autoCapitalize="none"
      trailing={props.value ? clear : undefined}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ clear: { marginEnd: -space.md } });
