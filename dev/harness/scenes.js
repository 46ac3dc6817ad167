import { SAMPLE_CARS } from '../sample-cars/sample-cars.js';
import { drawBarcodeLabel } from './pictures.js';

const { civic, lexus, f250, telluride, i4, eclipse, european } = SAMPLE_CARS;

const never = () => new Promise(() => {});

/** Walks through every screen and state. A tour calls `look(name, words to wait for)` at each stop. */
export const TOURS = {
    async 'a fresh install'({ buyer, look }) {
        await buyer.open('/');
        await look('home-empty', 'No vehicles yet');
        await buyer.tap('Open menu');
        await look('drawer', 'Compare');
        await buyer.tap('Compare');
        await look('compare-empty', 'Two cars make');
        await buyer.open('/garage');
        await look('garage-empty', 'No vehicles yet');
        await buyer.openTab('Settings');
        await buyer.tap('Restore Purchases');
        await look('settings', 'No purchases found');
        await buyer.open('/vehicle/NOT-A-VIN');
        await look('bad-link', 'valid VIN');
        await buyer.tap('Enter VIN');
        await look('enter-vin', 'Where to find it');
        await buyer.field('VIN').fill('19XFB2F54FE9990O1');
        await look('enter-vin-illegal', 'never has the letters');
        await buyer.field('VIN').fill('19XF82F54FE999001');
        await look('enter-vin-misread', 'Did you mean');
    },

    async scanning({ buyer, look, stack }) {
        await buyer.open('/scan');
        await look('scan-unasked', 'Scan the VIN barcode');
        await buyer.tap('Continue');
        await look('scan-denied', 'Camera access is off');
        await buyer.page.context().grantPermissions(['camera']);
        await buyer.restart();
        await look('scan', 'Line up');
        await buyer.setModel('Refuse');
        await buyer.capturePlate();
        await look('consent', 'Send this photo?');
        await buyer.tap('Agree and send');
        await look('scan-refused', "Couldn't assess");
        stack.showCamera(await drawBarcodeLabel('code39', civic.vin));
        await buyer.restart();
        await look('scan-confirm', 'Is this the car');
    },

    async snapshots({ buyer, look, stack: { standIns } }) {
        standIns.intercept('/nhtsa', never);
        standIns.answer('/marketvalue', 504, 'Gateway Timeout');
        await buyer.open(`/vehicle/${f250.vin}`);
        await look('snapshot-loading', "Couldn't get a market value");
        standIns.stopIntercepting();
        standIns.answer('/nhtsa', 504, 'Gateway Timeout');
        await buyer.restart();
        await look('snapshot-failed', "Couldn't check recalls");
        await buyer.tap(/^Known problems/);
        await look('problems-failed', "Couldn't check complaints");
        standIns.stopIntercepting();
        await buyer.open(`/vehicle/${f250.vin}`);
        await look('snapshot', '3 recalls');
        await buyer.save(i4);
        await look('snapshot-do-not-drive', 'Do not drive');
        await buyer.open(`/vehicle/${european.vin}`);
        await look('snapshot-partial', 'No value for this car');
        await buyer.open(`/vehicle/${civic.vin}/problems`);
        await look('problems', '58 complaints');
        await buyer.goOffline();
        await buyer.open(`/vehicle/${eclipse.vin}`);
        await look('snapshot-offline', 'Connect to fetch');
    },

    async 'long names'({ buyer, look, stack: { standIns } }) {
        const decode = {
            ...i4.decode,
            Make: 'MERCEDES-BENZ',
            Model: 'EQS-Class Long-Wheelbase Sport Utility',
            Trim: 'Premium / Exclusive / Pinnacle / Pinnacle with Executive Rear Seating',
        };

        standIns.answer('/DecodeVin', 200, { Results: [decode] });
        await buyer.save(i4);
        await look('long-snapshot', 'Pinnacle');
        await buyer.save(civic);
        await buyer.open('/garage');
        await look('long-garage', '2 cars');
        await buyer.tap('Compare');
        await look('long-compare', 'Not entered');
    },

    async buying({ buyer, look, stack: { standIns } }) {
        await buyer.open(`/vehicle/${lexus.vin}/unlock`);
        await look('unlock', 'Buy for');
        standIns.answer('/pullreport', 503, {});

        const recoverStore = standIns.answer('/androidpublisher', 503, {});

        await buyer.tap('Buy for $9.99');
        await buyer.tap('Approve');
        await look('unlock-unconfirmed', 'Payment received');
        await buyer.restartAndDrain();
        recoverStore();
        await buyer.tap('Check payment');
        await look('report-failed', "Couldn't fetch your report");
        standIns.stopIntercepting();
        await buyer.tap('Retry');
        await look('report-salvage', 'Title brand: Salvage');
        await buyer.tap('Seller Summary');
        await look('seller-summary', 'No open recalls');
        await buyer.tap('Show');
        await look('seller-summary-shown', 'selected findings');
        await buyer.buyReport(f250);
        await look('report', 'The reading fell');
    },

    async 'the garage'({ buyer, look }) {
        await buyer.buyReport(lexus);
        await buyer.open(`/vehicle/${eclipse.vin}/price`);
        await look('price-check-disabled', 'No value for this car');
        await buyer.open(`/vehicle/${civic.vin}/price`);
        await buyer.field('Asking price').fill('11,000');
        await look('price-check', 'Above market');
        await buyer.tap('Save check');
        await buyer.see('Saved with this car');
        await buyer.open(`/vehicle/${telluride.vin}/cost`);
        await look('cost-to-own', "VinAudit's yearly");
        await buyer.tap('Save estimate');
        await buyer.see('Saved with this car');
        await buyer.field('Years').fill('40');
        await look('cost-to-own-invalid', 'from 1 to 10');
        await buyer.tap('Back');
        await look('home', '2015 Honda Civic');
        await buyer.tap(/^Cost to Own Year/);
        await look('choose-car', 'Which car?');
        await buyer.open('/garage');
        await look('garage', '3 cars');
        await buyer.swipeLeft(buyer.button(/Lexus/));
        await buyer.tap('Delete');
        await look('garage-delete', 'The report goes too');
        await buyer.tap('Cancel');
        await buyer.tap('Compare');
        await buyer.page.getByRole('checkbox', { name: /Lexus/ }).click();
        await look('compare', 'Title brand');
    },

    async 'the tools'({ buyer, look }) {
        await buyer.open(`/vehicle/${civic.vin}/inspect`);
        await buyer.field('VIN seen').first().fill('19XFB2F54FE999071');
        await look('walk-around-vin', '1 character differs');
        await buyer.tap('Next: Paperwork');
        await buyer.tap('Next: Body');
        await buyer.radio('Concern', buyer.card('Panel gaps')).click();
        await buyer.tap('Add a note or photo', buyer.card('Panel gaps'));
        await buyer.field('Note').fill('The hood sits higher on the left.');
        await look('walk-around', '2 concerns');
        await buyer.tap('Review');
        await look('walk-around-review', 'Stages');
        await buyer.open('/obd');
        await buyer.field('Trouble code').fill('p0301 P1456 PO420');
        await buyer.tap('Explain P1456');
        await look('obd', 'Sample answer');
        await buyer.open('/diagnose');
        await look('diagnose', 'Photograph the damage');
        await buyer.setModel('Hang');
        await buyer.sendPhoto();
        await look('diagnose-sending', 'Assessing');
        await buyer.tap('Cancel');
        await buyer.setModel('Refuse');
        await buyer.tap('Send photo');
        await look('diagnose-refused', "Couldn't assess");
        await buyer.setModel('Answer');
        await buyer.tap('Send photo');
        await look('diagnose-result', 'Medium severity');
    },
};
