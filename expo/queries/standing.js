import { assessStanding } from '../lib/findings/assess-standing.js';
import { useRecalls } from './safety.js';
import { useVehicle } from './vehicle.js';

export function useStanding(car) {
    return assessStanding({
        car,
        vehicle: useVehicle(car).value,
        recalls: useRecalls(car),
    });
}
