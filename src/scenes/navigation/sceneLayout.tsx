import {useIsFocused, useNavigation} from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type {ReactNode} from 'react';

import Button from 'components/Button';
import Container from 'components/Container';
import EmptyState from 'components/EmptyState';
import ErrorBoundary from 'components/ErrorBoundary';
import {InViewContext} from 'context/inView';
import {useTranslator} from 'context/translator';

import {openTab} from './routes';

function Crashed({retry}: {retry(): void}) {
  const {t} = useTranslator();
  const navigation = useNavigation();

  function backToTimer() {
    navigation.dispatch(openTab('Timer'));
    retry();
  }

  return (
    <Container>
      <EmptyState
        icon={LifeBuoy}
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}>
        <Button
          tone="primary"
          label={t('common.backToTimer')}
          onPress={backToTimer}
        />
      </EmptyState>
    </Container>
  );
}

const crashed = (retry: () => void) => <Crashed retry={retry} />;

function SceneLayout({children}: {children: ReactNode}) {
  return (
    <InViewContext value={useIsFocused()}>
      <ErrorBoundary fallback={crashed}>{children}</ErrorBoundary>
    </InViewContext>
  );
}

/** Wraps every screen. Navigators call this as a function, so the hooks live one level down. */
export const sceneLayout = ({children}: {children: ReactNode}) => (
  <SceneLayout>{children}</SceneLayout>
);
