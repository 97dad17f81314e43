import { Component, type ReactElement, type ReactNode } from 'react';
import { crashReporter } from '../../utils/services/crashReporter';
import { useWords } from '../../utils/strings';
import { Button } from '../ui';
import { FullScreenMessage } from './FullScreenMessage';

interface ErrorBoundaryProps {
  /** Called before the children mount again, when the person would rather not return to the screen that failed. */
  onRestart(): void;
  children: ReactNode;
}

/** Sits inside the store's provider, so that drafts kept in the store outlive a screen that throws. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(error: unknown): void {
    crashReporter.report(error);
  }

  private readonly resume = (): void => this.setState({ failed: false });

  private readonly restart = (): void => {
    this.props.onRestart();
    this.resume();
  };

  override render(): ReactNode {
    return this.state.failed ? <Crashed onResume={this.resume} onRestart={this.restart} /> : this.props.children;
  }
}

function Crashed({ onResume, onRestart }: { onResume(): void; onRestart(): void }): ReactElement {
  const { t } = useWords();
  return (
    <FullScreenMessage picture="content-cut" title={t('common.crash.title')} message={t('common.crash.message')}>
      <Button kind="primary" label={t('common.crash.resume')} onPress={onResume} />
      <Button label={t('common.crash.restart')} onPress={onRestart} />
    </FullScreenMessage>
  );
}
