import {Component, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';
import {Screen} from './Screen';
import {ScrollContent} from './ScrollContent';

/** Replaces the screens after a render error. The services above it, and the outbox, keep running. */
export class ErrorBoundary extends Component<
  {children: ReactNode},
  {hasError: boolean}
> {
  override state = {hasError: false};

  static getDerivedStateFromError(): {hasError: boolean} {
    return {hasError: true};
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRestart={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}

function CrashScreen({onRestart}: {onRestart: () => void}): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          scene="sceneError"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{label: t('common.crash.restart'), onPress: onRestart}}
        />
      </ScrollContent>
    </Screen>
  );
}
