import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {Component} from 'react';
import {i18n} from '../../i18n';
import {EmptyState} from './EmptyState';
import {Screen} from './Screen';

/** Offers a fresh start after a fault in rendering, where the app would close. */
export class ErrorBoundary extends Component {
  state = {failed: false};

  static getDerivedStateFromError() {
    return {failed: true};
  }

  render() {
    if (!this.state.failed) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          icon={CircleAlert}
          title={i18n.t('common.failed.crashTitle')}
          message={i18n.t('common.failed.crashMessage')}
          action={{
            title: i18n.t('common.retry'),
            onPress: () => this.setState({failed: false}),
          }}
        />
      </Screen>
    );
  }
}
