import Bugsnag from '@bugsnag/expo';
import { startCrashReporter } from '@lotlamp/app/lib/crashes/crash-reporter.js';

const mockDelivery = { sendEvent: jest.fn(), sendSession: jest.fn() };

jest.mock('@bugsnag/delivery-expo', () => () => mockDelivery);

test('without a key Bugsnag is never started', () => {
    startCrashReporter({}).notify(new Error('Lost'));
    expect(Bugsnag.isStarted()).toBe(false);
});

test('what Bugsnag sends holds no VIN, ID, photo, address or note', async () => {
    const secrets = [
        '19XFB2F54FE999001',
        '5f0c7c1e-aaaa-4bbb-8ccc-0123456789ab',
        '/9j/4AAQSkZJRgABAQ',
        'relay.example',
        'north lot',
    ];
    const [vin, id, photo] = secrets;
    const sent = new Promise((resolve) =>
        mockDelivery.sendEvent.mockImplementation(resolve),
    );

    jest.spyOn(console, 'debug').mockImplementation();

    const reporter = startCrashReporter({ apiKey: '0'.repeat(32) });

    Bugsnag.leaveBreadcrumb('Request', { url: `/reports/${vin}` });
    reporter.notify(
        new Error(
            `Failed for ${vin} ${id} ${photo} https://relay.example/unlocks`,
            { cause: new Error('Failed query\nparams: north lot') },
        ),
    );

    const payload = JSON.stringify(await sent);
    const [event] = JSON.parse(payload).events;

    expect(secrets.filter((secret) => payload.includes(secret))).toEqual([]);
    expect(event.exceptions[0].errorMessage).toMatch(/^Failed for \[removed\]/);
    expect([
        event.device.id,
        event.user,
        mockDelivery.sendSession.mock.calls,
    ]).toEqual([undefined, {}, []]);
});
