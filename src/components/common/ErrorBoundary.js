import React, {Component} from 'react';
import {logger} from '../../services/logger';
import {FailureScreen} from './FailureScreen';

export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch(error) {
    logger.warn('Render failed', error);
  }

  render() {
    return this.state.hasError ? (
      <FailureScreen onRetry={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
