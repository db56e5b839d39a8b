import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {memo, useContext, type ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';

import Container from 'components/Container';
import Header from 'components/Header';
import IconButton from 'components/IconButton';
import Logo from 'components/Logo';
import {useTranslator} from 'context/translator';

import Footer from './Footer';
import styles from './styles';

interface Props {
  title: string;
  /** The logo on a tab and Back elsewhere, unless given. */
  leading?: ReactNode;
  actions?: ReactNode;
  footer?: ReactNode;
  testID?: string;
  children: ReactNode;
}

/** The frame of every screen but the Timer. */
function Screen({title, leading, actions, footer, testID, children}: Props) {
  const {t} = useTranslator();
  const navigation = useNavigation();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const usualLeading = isTab ? (
    <View style={styles.logo}>
      <Logo size={30} />
    </View>
  ) : (
    <IconButton
      icon={ChevronLeft}
      label={t('common.back')}
      onPress={navigation.goBack}
    />
  );
  return (
    <Container aboveTabs={isTab} testID={testID}>
      <Header
        title={title}
        leading={leading ?? usualLeading}
        trailing={actions}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {children}
        <Footer>{footer}</Footer>
      </KeyboardAvoidingView>
    </Container>
  );
}

export default memo(Screen);
