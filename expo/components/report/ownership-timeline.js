import { View } from 'react-native';
import { formatCalendarDate } from '../../lib/format/dates.js';
import { formatState } from '../../lib/format/states.js';
import { joinKnown } from '../../lib/format/text.js';
import { Fact } from '../design-system/fact.js';

export function OwnershipTimeline({ events }) {
    return (
        <View>
            {events.map(({ date, state, type }, index) => (
                <View key={index} className="flex-row gap-3">
                    <View className="items-center">
                        <View className="my-1 h-3 w-3 rounded-full bg-brand" />
                        {index < events.length - 1 ? (
                            <View className="w-0.5 flex-1 bg-line" />
                        ) : null}
                    </View>
                    <Fact
                        name={formatCalendarDate(date)}
                        value={joinKnown([type, formatState(state)], ' in ')}
                        className="flex-1 pb-3"
                    />
                </View>
            ))}
        </View>
    );
}
