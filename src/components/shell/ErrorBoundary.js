import { Component } from 'react';
import { forgetAddress } from '../../services/window';
import { Button } from '../ui/Button';
import { Message } from '../ui/Message';
import { ExportButton } from './ExportButton';

/**
 * A screen that fails takes neither the store nor sync with it, so the workspace can still be exported.
 * @extends {Component<import('react').PropsWithChildren, { hasFailed: boolean }>}
 */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError = () => ({ hasFailed: true });

  restart = () => {
    forgetAddress();
    this.setState({ hasFailed: false });
  };

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Message
        icon="alert"
        title="Something went wrong"
        text="A screen could not be shown. What you saved is still on this device."
      >
        <Button label="Restart" onPress={this.restart} />
        <ExportButton />
      </Message>
    );
  }
}
