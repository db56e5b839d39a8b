import {memo} from 'react';

import Badge from 'components/Badge';
import {useTranslator} from 'context/translator';
import type {Group} from 'domain/roster';
import {groupSolid} from 'theme/groupColour';

function GroupBadge({group}: {group?: Group | null}) {
  const {t} = useTranslator();
  return group ? (
    <Badge label={group.name} solid={groupSolid(group.colorHex)} />
  ) : (
    <Badge label={t('groups.none')} />
  );
}

export default memo(GroupBadge);
