import { SAMPLE_CARS } from '@lotlamp/dev/sample-cars/sample-cars.js';
import { fireEvent, render, screen } from '@testing-library/react-native';
import '@lotlamp/app/index.js';
import { registerRootComponent } from 'expo';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import { reportOf } from '../support/sample-report.mjs';

let mockSqlite;

jest.mock('expo', () => ({
    ...jest.requireActual('expo'),
    registerRootComponent: jest.fn(),
}));
jest.mock('expo-constants', () => ({
    __esModule: true,
    default: {
        expoConfig: {
            version: '1.0.0',
            scheme: 'lotlamp',
            extra: { relayUrl: 'https://relay.example', bugsnag: {} },
        },
    },
}));
jest.mock('expo-network', () => ({
    getNetworkStateAsync: async () => ({ isConnected: false }),
    addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('expo-iap', () => ({
    initConnection: () => Promise.reject(new Error('No store')),
    purchaseUpdatedListener: () => ({ remove() {} }),
}));
jest.mock('expo-sqlite', () => ({
    openDatabaseAsync: async () => ({
        prepareAsync: async (sql) => ({
            executeForRawResultAsync: async (params) => ({
                getAllAsync: async () =>
                    mockSqlite.exec(sql, params)[0]?.values ?? [],
            }),
            finalizeAsync: async () => {},
        }),
    }),
}));

const { f250 } = SAMPLE_CARS;
const PATIENCE = { timeout: 20_000 };
const see = (text) => screen.findAllByText(text, {}, PATIENCE);
const tap = async (text) => fireEvent.press((await see(text)).at(-1));

test('the production entry boots offline and without a store, and draws its screens with native components', async () => {
    mockSqlite = new (await initSqlJs()).Database();

    jest.useFakeTimers();

    const [[Root]] = registerRootComponent.mock.calls;

    render(<Root />);
    await see('No vehicles yet — scan a VIN to start.');
    mockSqlite.run(
        "INSERT INTO garage_entries (id, vin, saved_at) VALUES ('1', ?, 0)",
        [f250.vin],
    );
    mockSqlite.run('INSERT INTO reports VALUES (?, ?)', [
        f250.vin,
        JSON.stringify(reportOf(f250)),
    ]);

    await tap('Enter VIN');
    fireEvent.changeText(await screen.findByLabelText('VIN'), f250.vin);
    await see('2016 Ford F-250');
    await tap('Confirm');
    await see('Connect to fetch vehicle data.');
    await tap('Open Report');
    await see('Ownership timeline');
    await tap('Seller Summary');
    await see(/selected findings/);
    await tap('Show');
    fireEvent.press(await screen.findByLabelText('Close'));
    fireEvent.press(screen.getByLabelText('Back'));
    await tap('Cost to Own');
    await see('Assumptions');
    fireEvent.press(screen.getByLabelText('Back'));
    await tap('Walk-around');
    expect(await see('VIN on the dash')).toHaveLength(1);
});
