import {memo} from 'react';
import {View} from 'react-native';

import Text from 'components/Text';
import {useTranslator} from 'context/translator';
import type {Group} from 'domain/roster';
import GroupBadge from 'scenes/shared/GroupBadge';

import styles from './styles';

function GroupHeading({group, size}: {group: Group | null; size: number}) {
  const {t} = useTranslator();
  return (
    <View role="heading" style={styles.heading}>
      <GroupBadge group={group} />
      <Text variant="caption" tone="muted">
        {t('students.total', {count: size})}
      </Text>
    </View>
  );
}

export default memo(GroupHeading);
