import { CIVIC_RATINGS, makeComplaints } from './known-problems.js';
import { F250_RECALLS, I4_RECALLS, TELLURIDE_RECALLS } from './recalls.js';

// Serials, values and histories are made up. Each part is in the wire format of its service.

const SUV = 'Sport Utility Vehicle [SUV]/Multipurpose Vehicle [MPV]';
const USUAL = {
    ErrorCode: '0',
    BodyClass: 'Sedan/Saloon',
    Doors: '4',
    DriveType: 'FWD/Front-Wheel Drive',
    FuelTypePrimary: 'Gasoline',
    PlantCountry: 'UNITED STATES (USA)',
    AirBagLocFront: '1st Row (Driver and Passenger)',
};
const DRIVER_AIDS = {
    ABS: 'Standard',
    ESC: 'Standard',
    CIB: 'Standard',
    RearVisibilitySystem: 'Standard',
    AdaptiveCruiseControl: 'Optional',
};

const vee = (litres, cylinders, horsepower) => ({
    DisplacementL: litres,
    EngineConfiguration: 'V-Shaped',
    EngineCylinders: cylinders,
    EngineHP: horsepower,
});
const brand = (code, state, date) => ({
    brand_code: code,
    brander_code: state,
    date,
});

function history(titles, records) {
    return {
        titles: titles.map(([date, state, meter], index) => ({
            date,
            state,
            meter,
            meter_unit: 'M',
            current: index === 0,
        })),
        checks: [],
        jsi: [],
        accidents: [],
        salvage: [],
        thefts: [],
        lie: [],
        sales: [],
        ...records,
    };
}

export const SAMPLE_CARS = {
    civic: {
        vin: '19XFB2F54FE999001',
        name: '2015 Honda Civic',
        story: 'Nothing found',
        decode: {
            ...USUAL,
            ModelYear: '2015',
            Make: 'HONDA',
            Model: 'Civic',
            Trim: 'LX',
            DisplacementL: '1.8',
            EngineCylinders: '4',
            EngineHP: '143',
        },
        value: {
            below: 8600.4,
            average: 10_000,
            above: 11_399.6,
            mileage: 96_000,
        },
        history: history([
            ['2024-05-17', 'OH', '88400'],
            ['2019-03-02', 'OH', '41250'],
            ['2015-04-11', 'IN', '12'],
        ]),
        complaints: makeComplaints(58),
        ratings: CIVIC_RATINGS,
    },
    lexus: {
        vin: 'JTHBK1GG2E2999002',
        name: '2014 Lexus ES 350',
        story: 'Salvage, then rebuilt',
        decode: {
            ...USUAL,
            ...vee('3.5', '6', '268'),
            ModelYear: '2014',
            Make: 'LEXUS',
            Model: 'ES',
            Trim: '350',
            PlantCountry: 'JAPAN',
        },
        value: {
            below: 13_900,
            average: 16_200,
            above: 18_500,
            mileage: 104_000,
        },
        history: history(
            [
                ['2024-07-22', 'NV', '97310'],
                ['2022-03-09', 'NV', '70120'],
                ['2014-06-20', 'AZ', '15'],
            ],
            {
                checks: [
                    brand('09', 'NV', '2022-03-09'),
                    brand('11', 'AZ', '2021-10-18'),
                ],
                jsi: [
                    {
                        date: '2021-10-04',
                        record_type: 'Junk And Salvage',
                        brander_name: 'Sample Insurer',
                        vehicle_disposition: 'SOLD',
                    },
                ],
                salvage: [
                    {
                        date: '2021-11-02',
                        type: 'salvageAuction',
                        loss_type: 'Collision',
                        primary_damage: 'Front end',
                        secondary_damage: 'Left side',
                        milage: '69980 mi',
                    },
                ],
                sales: [
                    {
                        date: '2024-06-01',
                        seller_type: 'Private',
                        seller_name: 'Sample Private Seller',
                        vehicle_mileage: '90,000 miles',
                    },
                ],
            },
        ),
    },
    f250: {
        vin: '1FT7W2BT9GEZ99003',
        name: '2016 Ford F-250',
        story: 'Odometer rollback',
        decode: {
            ...USUAL,
            ...vee('6.7', '8', '440'),
            ModelYear: '2016',
            Make: 'FORD',
            Model: 'F-250',
            Series: 'Super Duty - Single Rear Wheel',
            BodyClass: 'Pickup',
            BodyCabType: 'Crew/Super Crew/Crew Max',
            DriveType: '4WD/4-Wheel Drive/4x4',
            FuelTypePrimary: 'Diesel',
        },
        filedAs: 'F-250 SD',
        recalls: F250_RECALLS,
        value: {
            below: 29_400,
            average: 34_800,
            above: 40_200,
            mileage: 138_000,
        },
        history: history([
            ['2024-02-12', 'TX', '109560'],
            ['2021-06-03', 'TX', '88020'],
            ['2019-09-24', 'OK', '142310'],
            ['2016-05-09', 'OK', '21'],
        ]),
    },
    telluride: {
        vin: '5XYP3DHC7NG999004',
        name: '2022 Kia Telluride',
        story: 'Park-outside recall and a lien',
        decode: {
            ...USUAL,
            ...DRIVER_AIDS,
            ...vee('3.8', '6', '291'),
            ModelYear: '2022',
            Make: 'KIA',
            Model: 'Telluride',
            Trim: 'EX',
            BodyClass: SUV,
            DriveType: 'AWD/All-Wheel Drive',
        },
        recalls: TELLURIDE_RECALLS,
        value: {
            below: 27_300,
            average: 30_500,
            above: 33_700,
            mileage: 58_000,
        },
        depreciation: [3400, 2900, 2500, 2150, 1900],
        history: history(
            [
                ['2025-08-14', 'GA', '44870'],
                ['2022-01-20', 'GA', '9'],
            ],
            {
                lie: [
                    {
                        date: '2025-08-14',
                        record_type: 'Lien',
                        agency: 'Sample Lender',
                    },
                ],
            },
        ),
    },
    i4: {
        vin: 'WBY73AW08NFZ99005',
        name: '2022 BMW i4',
        story: 'Electric, with a do-not-drive recall',
        decode: {
            ...USUAL,
            ...DRIVER_AIDS,
            ModelYear: '2022',
            Make: 'BMW',
            Model: 'i4',
            Trim: 'eDrive40',
            BodyClass: 'Hatchback/Liftback/Notchback',
            DriveType: 'RWD/Rear-Wheel Drive',
            FuelTypePrimary: 'Electric',
            ElectrificationLevel: 'BEV (Battery Electric Vehicle)',
            EVDriveUnit: 'Single Motor',
            PlantCountry: 'GERMANY',
        },
        recalls: I4_RECALLS,
        value: {
            below: 26_100,
            average: 29_400,
            above: 32_700,
            mileage: 41_000,
        },
        history: history([['2022-06-30', 'CA', '14']]),
    },
    eclipse: {
        vin: '4A31K5DF2AE999006',
        name: '2010 Mitsubishi Eclipse',
        story: 'No recalls, value or title records',
        decode: {
            ...USUAL,
            ModelYear: '2010',
            Make: 'MITSUBISHI',
            Model: 'Eclipse',
            Trim: 'GS',
            BodyClass: 'Coupe',
            Doors: '2',
            DisplacementL: '2.4',
            EngineCylinders: '4',
        },
    },
    wrangler: {
        vin: '1C4BJWDG9JL999007',
        name: '2018 Jeep Wrangler JK',
        story: 'Flood and theft; the report needs a Retry',
        decode: {
            ...USUAL,
            ...vee('3.6', '6', '285'),
            ModelYear: '2018',
            Make: 'JEEP',
            Model: 'Wrangler JK',
            Trim: 'Unlimited Sport',
            BodyClass: SUV,
            DriveType: '4WD/4-Wheel Drive/4x4',
        },
        value: {
            below: 18_200,
            average: 21_300,
            above: 24_400,
            mileage: 82_000,
        },
        failsFirstPull: true,
        history: history(
            [
                ['2023-02-27', 'TN', '61400'],
                ['2022-11-08', 'FL', '60950'],
                ['2018-03-15', 'FL', '18'],
            ],
            {
                checks: [brand('01', 'FL', '2022-11-08')],
                thefts: [
                    {
                        date: '2020-07-19',
                        theft_reported_state: 'FL',
                        date_of_recovery: '2020-08-02',
                    },
                ],
            },
        ),
    },
    european: {
        vin: 'WVGZZZ5NZJM999008',
        name: 'European Volkswagen',
        story: 'Check-digit warning and a partial decode',
        decode: {
            ErrorCode: '1,8,400',
            Make: 'VOLKSWAGEN',
            Model: '',
            ModelYear: '2018',
            PlantCountry: '',
        },
    },
};

export function findSampleCar(vin) {
    return Object.values(SAMPLE_CARS).find((car) => car.vin === vin);
}
