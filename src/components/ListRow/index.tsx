import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {memo, type ReactNode} from 'react';
import {View, type PressableProps} from 'react-native';

import Text from 'components/Text';
import Touchable from 'components/Touchable';
import {usePalette} from 'context/palette';
import {layout} from 'theme/layout';

import useStyles from './styles';

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  title: string;
  detail?: string;
  leading?: ReactNode;
  /** A chevron, unless given. */
  trailing?: ReactNode;
}

function ListRow({title, detail, leading, trailing, ...rest}: Props) {
  const styles = useStyles();
  const colours = usePalette();
  return (
    <Touchable {...rest} style={styles.row}>
      {leading}
      <View style={layout.fill}>
        <Text variant="strong">{title}</Text>
        {detail !== undefined && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {trailing === undefined ? (
        <ChevronRight size={20} color={colours.muted} />
      ) : (
        trailing
      )}
    </Touchable>
  );
}

export default memo(ListRow);
