export const TABS = [
    { route: 'Home', title: 'Home', icon: 'home' },
    { route: 'Garage', title: 'Garage', icon: 'garage' },
    { route: 'Settings', title: 'Settings', icon: 'settings' },
];

export const TOOLS = [
    {
        route: 'Diagnose',
        title: 'Diagnose Photo',
        icon: 'camera',
        detail: 'A dent or dash lamp',
    },
    {
        route: 'Obd',
        title: 'OBD Code',
        icon: 'code',
        detail: 'What a code means',
    },
    {
        route: 'ChoosePriceCar',
        title: 'Price Check',
        icon: 'price',
        detail: 'Asking vs. market',
    },
    {
        route: 'ChooseCostCar',
        title: 'Cost to Own',
        icon: 'cost',
        detail: 'Year by year',
    },
];

export const DRAWER_GROUPS = [
    TABS,
    [
        { route: 'Scan', title: 'Scan VIN', icon: 'scan' },
        { route: 'EnterVin', title: 'Enter VIN', icon: 'keyboard' },
        ...TOOLS,
        { route: 'Compare', title: 'Compare', icon: 'compare' },
    ],
];
