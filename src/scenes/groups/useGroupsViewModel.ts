import {useDispatch} from 'react-redux';

import {useTranslator} from 'context/translator';
import {useAppSelector} from 'data/redux/hooks';
import {editedOrNew} from 'data/redux/records';
import {selectGroups, selectStudents} from 'data/redux/selectors';
import {rosterActions} from 'data/redux/slices/roster';
import {groupInput, MAX_GROUPS, type Group} from 'domain/roster';
import {useEditor} from 'scenes/shared/records-screen/useEditor';
import {GROUP_COLOURS} from 'theme/palettes';

export function useGroupsViewModel() {
  const {t} = useTranslator();
  const dispatch = useDispatch();
  const groups = useAppSelector(selectGroups);
  const students = useAppSelector(selectStudents);
  const editor = useEditor<Group>();
  const unusedColour = Object.values(GROUP_COLOURS).find(
    colour => !groups.some(({colorHex}) => colorHex === colour),
  );

  return {
    groups,
    sizeOf: ({id}: Group) =>
      students.filter(({groupId}) => groupId === id).length,
    editor,
    form: {
      schema: groupInput(groups.filter(({id}) => id !== editor.record?.id)),
      initialValues: editor.record ?? {
        name: '',
        colorHex: unusedColour ?? GROUP_COLOURS.aqua,
      },
      onSubmit(values: Pick<Group, 'name' | 'colorHex'>) {
        if (!editor.record && groups.length >= MAX_GROUPS) {
          return t('groups.full', {limit: MAX_GROUPS});
        }
        dispatch(rosterActions.saveGroup(editedOrNew(editor.record, values)));
      },
    },
    remove: ({id}: Group) => dispatch(rosterActions.removeGroup(id)),
  };
}
