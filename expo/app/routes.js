import { CompareScreen } from '../components/compare/compare-screen.js';
import {
    CostToOwnScreen,
    CostWithoutCarScreen,
} from '../components/cost-to-own/cost-to-own-screen.js';
import { DiagnoseScreen } from '../components/diagnose/diagnose-screen.js';
import {
    ChooseCostCarScreen,
    ChoosePriceCarScreen,
} from '../components/garage/choose-car-screen.js';
import { GarageScreen } from '../components/garage/garage-screen.js';
import { HomeScreen } from '../components/home/home-screen.js';
import { KnownProblemsScreen } from '../components/known-problems/known-problems-screen.js';
import { ObdScreen } from '../components/obd/obd-screen.js';
import { PriceCheckScreen } from '../components/price-check/price-check-screen.js';
import { ReportScreen } from '../components/report/report-screen.js';
import { SellerSummaryScreen } from '../components/report/seller-summary-screen.js';
import { BadLinkScreen } from '../components/root/bad-link-screen.js';
import { SettingsScreen } from '../components/settings/settings-screen.js';
import { SnapshotScreen } from '../components/snapshot/snapshot-screen.js';
import { UnlockScreen } from '../components/unlock/unlock-screen.js';
import { EnterVinScreen } from '../components/vin-entry/enter-vin-screen.js';
import { ScanScreen } from '../components/vin-entry/scan-screen.js';
import { WalkAroundScreen } from '../components/walk-around/walk-around-screen.js';

/** A screen under `:vin` is given its `car`. One that `startsAfresh` is unmounted while another is in front. */
export const ROUTES = {
    Home: { path: '', screen: HomeScreen },
    Garage: { path: 'garage', screen: GarageScreen },
    Settings: { path: 'settings', screen: SettingsScreen, startsAfresh: true },
    Scan: { path: 'scan', screen: ScanScreen, startsAfresh: true },
    EnterVin: { path: 'enter-vin', screen: EnterVinScreen, startsAfresh: true },
    ChoosePriceCar: { path: 'price', screen: ChoosePriceCarScreen },
    ChooseCostCar: { path: 'cost', screen: ChooseCostCarScreen },
    CostWithoutCar: { path: 'cost/any-car', screen: CostWithoutCarScreen },
    Diagnose: { path: 'diagnose', screen: DiagnoseScreen, startsAfresh: true },
    Obd: { path: 'obd', screen: ObdScreen, startsAfresh: true },
    Compare: { path: 'compare', screen: CompareScreen },
    Snapshot: { path: 'vehicle/:vin', screen: SnapshotScreen },
    Unlock: {
        path: 'vehicle/:vin/unlock',
        screen: UnlockScreen,
        startsAfresh: true,
    },
    Report: { path: 'vehicle/:vin/report', screen: ReportScreen },
    SellerSummary: {
        path: 'vehicle/:vin/summary',
        screen: SellerSummaryScreen,
        startsAfresh: true,
    },
    PriceCheck: {
        path: 'vehicle/:vin/price',
        screen: PriceCheckScreen,
        startsAfresh: true,
    },
    CostToOwn: { path: 'vehicle/:vin/cost', screen: CostToOwnScreen },
    WalkAround: {
        path: 'vehicle/:vin/inspect',
        screen: WalkAroundScreen,
        startsAfresh: true,
    },
    KnownProblems: {
        path: 'vehicle/:vin/problems',
        screen: KnownProblemsScreen,
        startsAfresh: true,
    },
    BadLink: { path: '*', screen: BadLinkScreen },
};
