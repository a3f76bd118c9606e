import { Share } from 'react-native';

import { nativeTextSharing } from '@/services/native/textSharing';

test('the whole text goes in the message field, which both platforms read', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await nativeTextSharing.shareText('Follow https://humula.test/share/abc');

  expect(share).toHaveBeenCalledWith({ message: 'Follow https://humula.test/share/abc' });
});
