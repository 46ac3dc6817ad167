import { useNavigation } from '@react-navigation/native';
import { describeCostEstimate } from '../../lib/pricing/cost-to-own.js';
import { Card } from '../design-system/card.js';
import { Divided } from '../design-system/divided.js';
import { Row } from '../design-system/row.js';

export function findPriceObstacle({ value, isLoading }) {
    if (value) {
        return value.marketValue
            ? null
            : 'Unavailable: this car has no market value.';
    }

    return isLoading
        ? 'Waiting for the market value.'
        : 'Unavailable until the market value loads.';
}

export function ToolsCard({ car: { vin, costEstimate }, priceObstacle }) {
    const { navigate } = useNavigation();

    return (
        <Card>
            <Divided>
                <Row
                    icon="price"
                    title="Price Check"
                    detail={priceObstacle ?? 'Is the asking price fair?'}
                    isDisabled={Boolean(priceObstacle)}
                    onPress={() => navigate('PriceCheck', { vin })}
                />
                <Row
                    icon="cost"
                    title="Cost to Own"
                    detail={
                        costEstimate
                            ? describeCostEstimate(costEstimate)
                            : 'Fuel, upkeep and resale, year by year'
                    }
                    onPress={() => navigate('CostToOwn', { vin })}
                />
                <Row
                    icon="star"
                    title="Known problems"
                    detail="Crash-test stars and owners' complaints"
                    onPress={() => navigate('KnownProblems', { vin })}
                />
            </Divided>
        </Card>
    );
}
