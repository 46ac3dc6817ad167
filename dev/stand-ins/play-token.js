// A stand-in token spells out its purchase, so the app and the Play stand-in need no shared state.

export function writePlayToken({
    orderId,
    productId,
    intentId = '',
    packageName = 'com.lotlamp.app',
    state = 'purchased',
}) {
    return ['sample', orderId, productId, intentId, packageName, state].join(
        '~',
    );
}

export function readPlayToken(token) {
    const [prefix, orderId, productId, intentId, packageName, state] =
        token.split('~');

    return prefix === 'sample'
        ? {
              orderId,
              productId,
              intentId: intentId || undefined,
              packageName,
              state,
          }
        : null;
}
