import { exportWebApp } from '@lotlamp/dev/scripts/run-expo.mjs';

export default async function globalSetup() {
    await exportWebApp();
}
