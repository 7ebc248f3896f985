import {Component} from 'react';
import {t} from '../../i18n';
import {ErrorScreen} from './ErrorScreen';

export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ErrorScreen
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        onRetry={() => this.setState({hasError: false})}
      />
    );
  }
}
