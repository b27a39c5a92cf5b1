import { reloadAppAsync } from 'expo';
import { Component } from 'react';

import { palette } from '../../styles/theme';
import EmptyState from '../ui/EmptyState';
import ScreenFrame from './ScreenFrame';

export default class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <ScreenFrame title="Kitted">
        <EmptyState
          icon="alert-circle"
          iconColor={palette.error}
          title="Something went wrong"
          message="Your saved builds are safe. Restart Kitted to carry on."
          actionLabel="Restart"
          onAction={() => reloadAppAsync('Restart after a render error')}
        />
      </ScreenFrame>
    );
  }
}
