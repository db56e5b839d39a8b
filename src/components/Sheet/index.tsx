import X from 'lucide-react-native/icons/x';
import {memo, type ReactNode} from 'react';
import {KeyboardAvoidingView, Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import IconButton from 'components/IconButton';
import Text from 'components/Text';
import {useTranslator} from 'context/translator';
import {layout} from 'theme/layout';

import SheetWindow from './SheetWindow';
import useStyles from './styles';

interface Props {
  title: string;
  /** Also called by Android's back button and by a tap outside. */
  onClose(): void;
  actions?: ReactNode;
  footer?: ReactNode;
  /** For content that changes length, such as search results. */
  fullHeight?: boolean;
  /** Brings its own scroll view or list. */
  children: ReactNode;
}

function Sheet({title, onClose, actions, footer, fullHeight, children}: Props) {
  const styles = useStyles();
  const {t} = useTranslator();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <SheetWindow label={title} onBack={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={styles.stage}>
        <View
          style={[
            styles.sheet,
            fullHeight && layout.fill,
            {paddingBottom: bottom},
          ]}>
          <View style={styles.heading}>
            <Text role="heading" variant="heading" style={layout.fill}>
              {title}
            </Text>
            {actions}
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </View>
          {children}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[styles.outside, !fullHeight && layout.grow, {marginTop: top}]}
        />
      </KeyboardAvoidingView>
    </SheetWindow>
  );
}

export default memo(Sheet);
