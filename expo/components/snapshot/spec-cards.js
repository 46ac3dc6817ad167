import { formatMake } from '../../lib/format/car-name.js';
import { joinKnown } from '../../lib/format/text.js';
import { Card } from '../design-system/card.js';
import { Fact } from '../design-system/fact.js';
import { Grid } from '../design-system/grid.js';
import { Footnote } from '../design-system/text.js';
import { LookupState } from '../vehicle/lookup-state.js';

function Specs({ vehicle }) {
    const specs = {
        Year: vehicle.year,
        Make: vehicle.make && formatMake(vehicle.make),
        Model: vehicle.model,
        Trim: joinKnown(
            [...new Set([vehicle.series, vehicle.trim])].filter(
                (grade) => grade !== vehicle.model,
            ),
            ', ',
        ),
        Engine: vehicle.engine,
        Transmission: vehicle.transmission,
        Body: vehicle.bodyClass,
        Drive: vehicle.driveType,
        Fuel: vehicle.fuelType,
        'Plant country': vehicle.plantCountry,
    };

    return (
        <Grid>
            {Object.entries(specs).map(([name, value]) => (
                <Fact key={name} name={name} value={value} />
            ))}
        </Grid>
    );
}

export function SpecsCard({ decode }) {
    return (
        <Card title="Specifications">
            <LookupState
                lookup={decode}
                subject="specifications"
                failure="Couldn't decode this VIN"
            >
                {(vehicle) => <Specs vehicle={vehicle} />}
            </LookupState>
        </Card>
    );
}

export function SafetyEquipmentCard({ equipment }) {
    return (
        <Card title="Safety equipment">
            {equipment.length > 0 ? (
                <Grid>
                    {equipment.map(({ name, fitment }) => (
                        <Fact key={name} name={name} value={fitment} />
                    ))}
                </Grid>
            ) : null}
            <Footnote>
                {equipment.length > 0
                    ? 'As the maker reported it to NHTSA.'
                    : 'NHTSA lists none for this VIN.'}{' '}
                Equipment that isn't listed may still be fitted.
            </Footnote>
        </Card>
    );
}
