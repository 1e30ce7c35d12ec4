import {Component} from 'react';
import {CrashScreen} from '../screens/CrashScreen';

/** Catches render errors. The ride runs outside React and is not affected. */
export class CrashBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    return this.state.hasError ? (
      <CrashScreen onRetry={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
