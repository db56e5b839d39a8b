import {themedStyles} from 'context/palette';
import {panelRow} from 'theme/layout';

export default themedStyles(colours => ({row: panelRow(colours)}));
