import { useMemo, useState } from 'react';
import { createCarSearch } from '../../lib/garage/search-cars.js';
import { Field } from '../design-system/field.js';

const SHOWN_IN_A_PICKER = 8;

export function useCarSearch(cars) {
    const [query, setQuery] = useState('');
    const search = useMemo(() => cars && createCarSearch(cars), [cars]);
    const matches = useMemo(() => search?.(query), [search, query]);
    const fieldProps = {
        label: 'Search',
        placeholder: 'Name, VIN or note',
        value: query,
        onChangeText: setQuery,
        autoCorrect: false,
        autoCapitalize: 'none',
        returnKeyType: 'search',
    };

    return { matches, fieldProps };
}

/** A picker lists the newest few cars, and offers a search only when there are more. */
export function useCarPicker(cars) {
    const { matches, fieldProps } = useCarSearch(cars);

    return {
        shown: matches?.slice(0, SHOWN_IN_A_PICKER),
        searchField:
            cars?.length > SHOWN_IN_A_PICKER ? <Field {...fieldProps} /> : null,
    };
}
