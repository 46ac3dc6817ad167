export const FAULT = 'fault';
export const CIRCUIT = 'circuit fault';
export const OPEN = 'circuit faulty or open';
export const SHORT = 'short circuit';
export const RANGE = 'out of range or not working as expected';
export const POOR = 'not working as expected';
export const LOW = 'circuit reads low';
export const HIGH = 'circuit reads high';
export const ERRATIC = 'signal comes and goes';
export const SILENT = 'no signal';
export const TOO_LOW = 'too low';
export const TOO_HIGH = 'too high';
export const TOO_HOT = 'too hot';
export const DISAGREE = 'readings disagree';
export const WEAK = 'efficiency below its limit';
export const ASKED_FOR_LAMP =
    'has a fault of its own and lit the check-engine lamp';

// The standard repeats these runs of faults, in this order, for part after part.
export const LOW_HIGH = [LOW, HIGH];
export const SWITCH = [CIRCUIT, LOW, HIGH];
export const SIGNAL = [CIRCUIT, RANGE, LOW, HIGH];
export const SENSOR = [...SIGNAL, ERRATIC];
export const SPEED_SENSOR = [CIRCUIT, RANGE, SILENT, ERRATIC];
export const OUTPUT = [OPEN, LOW, HIGH];
export const ACTUATOR = [OPEN, RANGE, LOW, HIGH];
export const STUCK_VALVE = ['stuck open', 'stuck closed'];
export const STUCK_OFF_ON = [
    'stuck off or not working as expected',
    'stuck on',
];
export const SOLENOID = [FAULT, ...STUCK_OFF_ON, 'electrical fault', ERRATIC];
export const LEVEL = [FAULT, TOO_LOW, TOO_HIGH];
export const VOLTAGE = [FAULT, 'unsteady', TOO_LOW, TOO_HIGH];

/** One part for each label, which takes the place of `#`. */
export function each(labels, part) {
    return [...labels].map((label) => part.replace('#', label));
}

export function cylinders(part) {
    return each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12], part);
}

export function banks(part) {
    return each('12', `${part} (bank #)`);
}

/** Bank 1's sensors, then bank 2's. */
export function bankSensors(part, sensors = '123') {
    return ['1', '2'].flatMap((bank) =>
        each(sensors, `${part} (bank ${bank}, sensor #)`),
    );
}

export function interleave(...lists) {
    return lists[0].flatMap((_, index) => lists.map((list) => list[index]));
}
