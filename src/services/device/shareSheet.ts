import Share, {type ShareOptions} from 'react-native-share';

import type {ShareSheet} from 'services/shareSheet';

async function openSheet(content: ShareOptions) {
  await Share.open({...content, failOnCancel: false});
}

export const deviceShareSheet: ShareSheet = {
  shareText: message => openSheet({message}),
  shareFile: ({uri, mimeType}) => openSheet({url: uri, type: mimeType}),
};
