import { choosePhoto } from '@lotlamp/app/lib/device/choose-photo.js';
import { getInstallId } from '@lotlamp/app/lib/device/install-id.js';
import { photoFiles } from '@lotlamp/app/lib/device/photo-files.js';
import { sharing } from '@lotlamp/app/lib/device/sharing.js';
import { intentRequest } from '@lotlamp/common/contract/purchases.js';
import { getAndroidId } from 'expo-application';
import { File } from 'expo-file-system';
import * as picker from 'expo-image-picker';
import { getItem } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

jest.mock('expo-image-picker');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const isIos = Platform.OS === 'ios';

test('the install ID is one UUID, kept in the keychain or derived from ANDROID_ID', async () => {
    const [installId, again] = await Promise.all([
        getInstallId(),
        getInstallId(),
    ]);

    expect(intentRequest.shape.installId.parse(installId)).toBe(again);
    // A literal, because any change to the derivation would cut Android buyers off from their reports.
    expect(installId).toBe(
        isIos
            ? getItem('lotlamp.install-id')
            : 'a43396e3-5400-4131-9a66-bbc5d77e1b14',
    );
    getAndroidId.mockReturnValueOnce('another phone');
    expect((await getInstallId()) === installId).toBe(isIos);
});

test('a photo is written as bytes under its name, and can be removed twice', async () => {
    await photoFiles.write('dent.jpg', '/9j/');

    const uri = await photoFiles.findUri('dent.jpg');

    expect(uri).toMatch(/document\/photos\/dent\.jpg$/);
    expect([...(await new File(uri).bytes())]).toEqual([0xff, 0xd8, 0xff]);
    await photoFiles.remove('dent.jpg');
    await photoFiles.remove('dent.jpg');
    expect(await photoFiles.findUri('dent.jpg')).toBeNull();
});

test('a denied camera or library is explained, and backing out is no error', async () => {
    picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    picker.launchImageLibraryAsync
        .mockRejectedValueOnce({ code: 'ERR_MISSING_PHOTO_LIBRARY_PERMISSION' })
        .mockResolvedValueOnce({ canceled: true, assets: null });
    await expect(choosePhoto('camera')).rejects.toMatchObject({
        code: 'camera_denied',
    });
    await expect(choosePhoto('library')).rejects.toMatchObject({
        code: 'library_denied',
    });
    expect(await choosePhoto('library')).toBeNull();
});

test('a captured view is shared as a PNG file URL', async () => {
    captureRef.mockResolvedValue(
        isIos ? '/cache/card.png' : 'file:///cache/card.png',
    );
    await sharing.shareView({}, { title: 'Seller Summary' });
    expect(shareAsync).toHaveBeenCalledWith(
        'file:///cache/card.png',
        expect.objectContaining({ mimeType: 'image/png' }),
    );
});
