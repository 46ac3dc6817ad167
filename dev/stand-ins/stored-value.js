/** A JSON value that outlasts a reload. Changes apply at once, so that two cannot overwrite each other. */
export function createStoredValue(keyValue, key, initial) {
    const loaded = keyValue
        .getItem(key)
        .then((json) => (json ? JSON.parse(json) : initial));

    return {
        read: () => loaded,
        async change(mutate) {
            const value = await loaded;
            const result = mutate(value);

            await keyValue.setItem(key, JSON.stringify(value));

            return result;
        },
    };
}
