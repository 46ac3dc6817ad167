import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';

/** Only NHTSA's own page can say whether one VIN was repaired, so the VIN is put on the clipboard for it. */
export async function checkRecallsAtNhtsa(vin) {
    await setStringAsync(vin);
    await openURL('https://www.nhtsa.gov/recalls');
}
