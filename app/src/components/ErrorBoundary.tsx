import { reloadAppAsync } from 'expo';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { forgetLink } from '../device/links';
import { useI18n } from '../locales';
import { EmptyState } from './EmptyState';

function reopen(): void {
  forgetLink();
  void reloadAppAsync('A screen failed');
}

function Crashed(): ReactNode {
  const { t } = useI18n();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.crashed')}
      message={t('common.crashedHelp')}
      action={{ label: t('common.reopen'), onPress: reopen }}
    />
  );
}

export class ErrorBoundary extends Component<PropsWithChildren, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    return this.state.failed ? <Crashed /> : this.props.children;
  }
}
