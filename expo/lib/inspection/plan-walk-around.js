import { assessReport, listFlags } from '../findings/assess-report.js';
import { STAGES, VIN_MATCH_CHECKS } from './checks.js';

export const VIN_MATCH_STAGE = {
    name: 'VIN match',
    advice: 'All three should be the same. A difference can mean a stolen car, or one made from two.',
    checks: VIN_MATCH_CHECKS,
};

function traitsOf({ car, vehicle, recalls }) {
    const flags = car.report
        ? listFlags(
              assessReport(car.report, { dashMiles: car.entry?.dashMiles }),
          )
        : [];
    const isFlagged = (...kinds) =>
        flags.some(({ kind }) => kinds.includes(kind));

    return {
        engine: !['electric', 'fuelCell'].includes(vehicle?.powertrain),
        plug: ['electric', 'plugInHybrid'].includes(vehicle?.powertrain),
        flood: isFlagged('flood'),
        rollback: isFlagged('rollback', 'odometer', 'dash'),
        wreck: isFlagged(
            'salvage',
            'damage',
            'totalLoss',
            'accident',
            'auction',
        ),
        recall: recalls.value?.recalls.length > 0,
    };
}

/** The stages that fit this car. A check with an answer stays, even when the cache that called for it is cleared. */
export function planWalkAround({ car, vehicle, recalls }) {
    const traits = traitsOf({ car, vehicle, recalls });
    const fits = ({ id, when }) => !when || traits[when] || id in car.answers;

    return [
        VIN_MATCH_STAGE,
        ...STAGES.map((stage) => ({
            ...stage,
            checks: stage.checks.filter(fits),
        })),
    ];
}
