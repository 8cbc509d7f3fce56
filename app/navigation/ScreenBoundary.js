import { Component } from 'react';
import { Column, ErrorState } from '../components';

/** Keeps one screen's crash from taking the app, and its unsent work, with it. */
class ScreenBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Column fill style={{ justifyContent: 'center' }}>
        <ErrorState onRetry={() => this.setState({ crashed: false })} />
      </Column>
    );
  }
}

export default ScreenBoundary;
