import { WithSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { Component, type ReactElement } from 'react';
import { currentLocale } from '@/lib/i18n';
import { AppText } from '@/shared/components';
import { historyStrings } from '../history-strings';
import type { TraceProps } from './Trace';

/**
 * Skia comes from our own server, and only when a chart first shows. It is a class because only a
 * class can catch a failed download, which must not take the machine's controls down with it.
 */
export class SkiaTrace extends Component<TraceProps, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactElement {
    if (this.state.failed) {
      return <AppText muted>{historyStrings[currentLocale()]('chartFailed')}</AppText>;
    }
    return (
      <WithSkiaWeb<TraceProps>
        opts={{ locateFile: (file) => `/app/${file}` }}
        getComponent={async () => ({ default: (await import('./Trace')).Trace })}
        componentProps={this.props}
      />
    );
  }
}
