import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { checkRecallsAtNhtsa } from '../../lib/device/check-recalls-at-nhtsa.js';
import { assessStanding } from '../../lib/findings/assess-standing.js';
import { PASSING_GAPS } from '../../lib/nhtsa/ask-under-every-name.js';
import { Card } from '../design-system/card.js';
import { Divided } from '../design-system/divided.js';
import { Row } from '../design-system/row.js';
import { Footnote } from '../design-system/text.js';
import { useReportStep } from '../vehicle/report-button.js';
import {
    STANDING_TOPICS,
    STANDING_WORDS,
    StandingBadge,
} from '../vehicle/standing-badge.js';

function listNextSteps({ car, recalls, reportStep, priceObstacle, navigate }) {
    const open = (route) => ({
        onPress: () => navigate(route, { vin: car.vin }),
    });
    const { label, ...toReport } = reportStep;
    const canRetry =
        Boolean(recalls.error) || PASSING_GAPS.includes(recalls.value?.gap);

    return {
        recalls: canRetry
            ? { endIcon: 'retry', onPress: recalls.retry }
            : {
                  endIcon: 'external',
                  onPress: () => checkRecallsAtNhtsa(car.vin),
              },
        title: toReport,
        odometer: toReport,
        damage: toReport,
        price: { ...open('PriceCheck'), isDisabled: Boolean(priceObstacle) },
        walkAround: open('WalkAround'),
    };
}

export function StandingCard({ car, vehicle, recalls, priceObstacle }) {
    const { navigate } = useNavigation();
    const standing = assessStanding({ car, vehicle, recalls });
    const steps = listNextSteps({
        car,
        recalls,
        reportStep: useReportStep(car),
        priceObstacle,
        navigate,
    });
    const groups = ['flag', 'noData', 'pass']
        .map((status) => ({
            status,
            topics: Object.keys(standing).filter(
                (topic) => standing[topic].status === status,
            ),
        }))
        .filter(({ topics }) => topics.length > 0);

    return (
        <Card title="Where this car stands">
            {car.report ? null : (
                <Footnote>
                    Without a report, title, odometer, theft and accidents are
                    not checked.
                </Footnote>
            )}
            {groups.map(({ status, topics }) => (
                <View
                    key={status}
                    role="group"
                    aria-label={STANDING_WORDS[status]}
                    className="mt-1 gap-2"
                >
                    <StandingBadge status={status} />
                    <Divided>
                        {topics.map((topic) => (
                            <Row
                                key={topic}
                                title={STANDING_TOPICS[topic]}
                                detail={standing[topic].summary}
                                {...steps[topic]}
                            />
                        ))}
                    </Divided>
                </View>
            ))}
        </Card>
    );
}
