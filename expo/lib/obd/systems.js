import { intakeFamilies, throttleFamilies } from './families/air.js';
import {
    chassisFamilies,
    climateFamilies,
    electricalFamilies,
} from './families/electrical.js';
import {
    aftertreatmentFamilies,
    exhaustFamilies,
    vaporFamilies,
} from './families/emissions.js';
import {
    coolingAndOilFamilies,
    ignitionFamilies,
    timingFamilies,
} from './families/engine.js';
import { fuelSupplyFamilies, mixtureFamilies } from './families/fuel.js';
import { hybridFamilies } from './families/hybrid.js';
import { networkFamilies } from './families/network.js';
import { transmissionFamilies } from './families/transmission.js';

/** `letter` marks the system that is named for a code outside the table. */
export const SYSTEMS = [
    {
        name: 'Engine timing and valves',
        listFamilies: timingFamilies,
        forBuyer:
            'The cause can be a sensor or old oil, but also a worn timing chain, which is a major repair. Have it diagnosed before you buy.',
    },
    {
        name: 'Ignition',
        listFamilies: ignitionFamilies,
        forBuyer:
            'Often plugs or coils, but low compression looks the same, and a misfire can ruin the catalytic converter. Ask for a compression test.',
    },
    {
        name: 'Cooling and oil',
        listFamilies: coolingAndOilFamilies,
        forBuyer:
            'Overheating or low oil pressure can destroy an engine in minutes. Have the cause found before a long test drive.',
    },
    {
        name: 'Fuel supply',
        listFamilies: fuelSupplyFamilies,
        forBuyer:
            'It can cause hard starting or stalling, and a fuel leak is a fire risk. Pumps and injectors are costly, most of all on a diesel.',
    },
    {
        name: 'Fuel mixture',
        listFamilies: mixtureFamilies,
        forBuyer:
            'The cause may be a sensor, an air leak or weak fuel delivery. Left alone, it wastes fuel and can damage the catalytic converter.',
    },
    {
        name: 'Air intake and boost',
        listFamilies: intakeFamilies,
        forBuyer:
            'It can mean lost power and rough running. Repairs range from a hose to a new turbocharger.',
    },
    {
        name: 'Throttle and speed control',
        listFamilies: throttleFamilies,
        forBuyer:
            'The car may stall, surge or drop to low power without warning. Have it diagnosed before driving in traffic.',
    },
    {
        name: 'Exhaust emissions',
        listFamilies: exhaustFamilies,
        forBuyer:
            'The car is likely to fail an emissions test, which can block registration. A catalytic converter can cost over $1,000.',
    },
    {
        name: 'Particulate filter and NOx control',
        listFamilies: aftertreatmentFamilies,
        forBuyer:
            'These parts are among the costliest on a diesel, and the car may limit its speed until they are fixed.',
    },
    {
        name: 'Fuel vapor (EVAP)',
        listFamilies: vaporFamilies,
        forBuyer:
            'The cause can be the fuel cap, a valve or a leak at the tank. Until it is found, the car is likely to fail an emissions test.',
    },
    {
        name: 'Transmission',
        listFamilies: transmissionFamilies,
        forBuyer:
            'Repairs range from a sensor to a rebuild costing thousands. Have a specialist look at it before you buy.',
    },
    {
        name: 'Computers and charging',
        listFamilies: electricalFamilies,
        forBuyer:
            'A weak battery can cause this, and so can bad wiring, water or a swapped computer. It can leave you stranded.',
    },
    {
        name: 'Heating and air conditioning',
        listFamilies: climateFamilies,
        forBuyer:
            'Test the heat and the cooling. A leak or a failed compressor can cost $1,000 or more.',
    },
    {
        name: 'Hybrid and electric drive',
        listFamilies: hybridFamilies,
        forBuyer:
            'A drive battery or inverter costs thousands, and high-voltage faults need a trained technician. Ask for a battery health report.',
    },
    {
        letter: 'U',
        name: 'Network',
        listFamilies: networkFamilies,
        forBuyer:
            "The car's computers are not hearing each other, which can switch off safety systems. Several such codes can mean a weak battery, or water or crash damage.",
    },
    {
        letter: 'C',
        name: 'Chassis',
        listFamilies: chassisFamilies,
        forBuyer:
            'This covers brakes, steering and suspension. Have it checked before you drive far.',
    },
    {
        letter: 'B',
        name: 'Body',
        forBuyer:
            'This covers airbags and seat belts as well as comfort features. An airbag code can follow a poor crash repair.',
    },
    {
        letter: 'P',
        name: 'Powertrain',
        forBuyer:
            'This covers the engine, transmission and emissions. Have a mechanic who knows the make read it.',
    },
];
