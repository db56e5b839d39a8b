import {themedStyles} from 'context/palette';
import {centred} from 'theme/layout';
import {fonts, radius, spacing} from 'theme/tokens';

const TEXT_INSET = spacing.sm / 2;

export default themedStyles(colours => ({
  slot: {justifyContent: 'center'},
  behind: {position: 'absolute', right: spacing.lg},
  row: {
    flexDirection: 'row',
    borderRadius: radius.md,
    backgroundColor: colours.panel,
  },
  face: {flex: 1, flexDirection: 'row', marginRight: TEXT_INSET},
  setup: {flex: 1, flexDirection: 'row', gap: TEXT_INSET},
  number: {
    ...centred,
    borderTopLeftRadius: radius.md,
    borderBottomLeftRadius: radius.md,
  },
  idle: {backgroundColor: colours.line},
  running: {backgroundColor: colours.accent},
  stopped: {backgroundColor: colours.text},
  numberInk: {color: colours.panel},
  entryBeside: {flex: 1, justifyContent: 'center'},
  entryAbove: {
    flex: 1,
    flexDirection: 'row',
    alignSelf: 'flex-start',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: spacing.xxs,
    paddingTop: spacing.xxs,
  },
  clock: {justifyContent: 'center'},
  clockBelow: {position: 'absolute', right: 0, bottom: 0},
  digits: {fontFamily: fonts.black, color: colours.text},
  idleDigits: {color: colours.muted},
  laps: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.xxs,
  },
}));
