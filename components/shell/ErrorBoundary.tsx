import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { restartApp } from '@/lib/restartApp';

function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen
      footer={
        <Button
          label={t('shell.restart')}
          icon="home"
          onPress={() => void restartApp()}
        />
      }
    >
      <ErrorState
        title={t('shell.crashTitle')}
        message={t('shell.crashMessage')}
        onRetry={onRetry}
      />
    </Screen>
  );
}

/** Replaces a subtree that failed to render with a way back. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  { hasFailed: boolean }
> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasFailed: false })} />;
  }
}
