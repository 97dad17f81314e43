import { Component, type ReactNode } from 'react';
import { crashReporter } from '../../utils/services/crashReporter';
import { strings } from '../../utils/strings';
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
    if (!this.state.failed) return this.props.children;
    const words = strings.common.crash;
    return (
      <FullScreenMessage picture="content-cut" title={words.title} message={words.message}>
        <Button kind="primary" label={words.resume} onPress={this.resume} />
        <Button label={words.restart} onPress={this.restart} />
      </FullScreenMessage>
    );
  }
}
